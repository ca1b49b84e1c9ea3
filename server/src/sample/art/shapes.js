// Scenes are drawn on this canvas with their subject in the middle, so that any crop holds it.
export const WIDTH = 1200;
export const HEIGHT = 800;

export const repeat = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

export const box = (x, y, width, height, fill, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;

export const disc = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const shape = (path, fill, opacity = 1) =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

export const stroke = (path, colour, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;

export const placed = (x, y, scale, drawing) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;

export const glow = (x, y, radius) => disc(x, y, radius, "url(#glow)");

export const moon = (x, y, radius, { light }) =>
  glow(x, y, radius * 3) + disc(x, y, radius, light, 0.95);

/** A pointed arch that stands on (x, y). */
export function arch(x, y, width, height, fill, opacity) {
  const [half, spring, tip] = [width / 2, y - height + width * 0.65, y - height];
  const shoulder = tip + width * 0.25;
  return shape(
    `M${x - half} ${y}V${spring}C${x - half} ${shoulder} ${x - half / 3} ${shoulder} ${x} ${tip}C${x + half / 3} ${shoulder} ${x + half} ${shoulder} ${x + half} ${spring}V${y}Z`,
    fill,
    opacity,
  );
}

/** Stars or snowflakes. */
export const specks = (dice, count, { size, depth }) =>
  repeat(count, () =>
    disc(
      dice.between(0, WIDTH),
      dice.between(0, depth),
      dice.between(0.6, size),
      "#FFF",
      dice.between(0.25, 0.9),
    ),
  );

export const ridge = (dice, y, roughness, fill, opacity) =>
  shape(
    `M0 ${HEIGHT}${repeat(17, (index) => `L${index * 75} ${y - dice.between(0, roughness / 2) - (roughness / 2) * Math.abs(Math.sin(index * 0.7 + y))}`)}V${HEIGHT}Z`,
    fill,
    opacity,
  );

export const birds = (dice, { ink }) =>
  repeat(7, () =>
    placed(
      dice.between(150, 1050),
      dice.between(110, 270),
      dice.between(0.5, 1.1),
      stroke("M-16-4Q-7-10 0 0Q7-10 16-4", ink, 3, 0.75),
    ),
  );

const BODIES = {
  coat: "M-5-84Q-15-82-16-70L-18-36H-11L-9 0H-2L0-34 2 0H9L11-36H18L16-70Q15-82 5-84Z",
  sari: "M-4-84Q-12-82-13-70L-8-54Q-15-28-20 0H19Q14-28 9-52Q26-42 40-50Q20-56 12-76Q10-83 4-84Z",
};

/** Someone 100 units tall, standing on (x, y). */
export const figure = (x, y, scale, body, fill) =>
  placed(x, y, scale, disc(0, -91, 8.5, fill) + shape(BODIES[body], fill));
