import {
  arch,
  birds,
  box,
  disc,
  figure,
  glow,
  HEIGHT,
  moon,
  placed,
  repeat,
  ridge,
  shape,
  specks,
  stroke,
  WIDTH,
} from "./shapes.js";

const pavilion = (x, y, scale, fill) =>
  placed(
    x,
    y,
    scale,
    shape("M-42-62C-56-104-14-112 0-134C14-112 56-104 42-62L62-52H-62Z", fill) +
      stroke("M0-130V-154", fill, 3) +
      repeat(4, (index) => box(-42 + index * 26, -54, 6, 56, fill)),
  );

export function haveli(dice, colours) {
  const { far, near, ink, light } = colours;
  const windows = (count, y) =>
    repeat(count, (index) =>
      arch(600 + (index - (count - 1) / 2) * 62, y, 30, 58, light, dice.between(0.2, 1.3)),
    );
  return [
    specks(dice, 50, { size: 1.8, depth: 260 }),
    moon(dice.between(420, 780), 290, 135, colours),
    birds(dice, colours),
    ridge(dice, 590, 120, far, 0.7),
    repeat(6, (index) => pavilion(60 + index * 216, 580, 0.6, near)),
    box(0, 580, WIDTH, 90, near),
    pavilion(600, 380, 1.25, ink),
    [310, 890].map((x) => pavilion(x, 490, 0.85, ink)),
    [455, 745].map((x) => pavilion(x, 380, 0.5, ink)),
    shape("M250 670V502L232 488H420V392L402 378H798L780 392V488H968L950 502V670Z", ink),
    windows(5, 468),
    windows(11, 572),
    box(0, 660, WIDTH, 140, ink),
    glow(600, 640, 150),
    arch(600, 662, 72, 84, light),
    figure(600, 662, 0.56, "sari", ink),
    repeat(40, (index) =>
      box(
        600 + dice.between(-1, 1) * (60 + index * 7),
        672 + index * 3,
        dice.between(14, 70),
        2.5,
        light,
        dice.between(0.1, 0.55),
      ),
    ),
  ];
}

export function train(dice, colours) {
  const { far, near, ink, light } = colours;
  const coach = (x) =>
    box(x, 432, 152, 56, ink) +
    box(x, 474, 170, 6, ink) +
    repeat(6, (index) => box(x + 12 + index * 23, 445, 14, 18, light, dice.between(0.5, 1.2)));
  const span = (x) =>
    shape(`M${x} 800V494H${x + 151}V800H${x + 132}V590A57 57 0 0 0 ${x + 18} 590V800Z`, ink);
  return [
    specks(dice, 110, { size: 2, depth: 400 }),
    moon(dice.between(470, 730), 290, 150, colours),
    ridge(dice, 540, 170, far, 0.85),
    ridge(dice, 690, 150, near),
    repeat(12, (index) =>
      disc(
        742 - index * 34,
        392 - Math.sqrt(index) * 30 + dice.between(-8, 8),
        12 + index * 3.4,
        "#FFF",
        0.3 - index * 0.022,
      ),
    ),
    shape("M790 455L1200 400V520Z", light, 0.25),
    repeat(4, (index) => coach(-10 + index * 162)),
    shape("M638 494V420H690V440H738V408H758V440H776Q792 458 780 478L800 494Z", ink),
    box(652, 432, 22, 20, light),
    glow(790, 456, 70),
    repeat(8, (index) => span(index * 150)),
    ridge(dice, 810, 70, ink),
  ];
}

function towers(dice, { base, rise, fill, light }) {
  return repeat(15, (index) => {
    const [x, top] = [index * 82 - dice.between(0, 20), base - dice.between(40, rise)];
    const lit = repeat(18, (cell) =>
      box(
        x + 12 + (cell % 3) * 20,
        top + 16 + Math.floor(cell / 3) * 26,
        9,
        13,
        light,
        dice.between(-1, 0.9),
      ),
    );
    return (
      box(x, top, 74, HEIGHT, fill) + box(x + dice.between(8, 40), top - 14, 22, 15, fill) + lit
    );
  });
}

export function rain(dice, colours) {
  const { far, near, ink, light } = colours;
  const lamp = (x) =>
    glow(x, 430, 130) +
    stroke(`M${x} 690V440`, ink, 7) +
    disc(x, 428, 15, light) +
    shape(`M${x - 8} 700h16l22 100h-60Z`, light, 0.18);
  return [
    glow(600, 480, 480),
    towers(dice, { base: 470, rise: 280, fill: far, light }),
    towers(dice, { base: 640, rise: 190, fill: near, light }),
    glow(600, 560, 270),
    box(0, 690, WIDTH, 110, ink),
    [dice.between(200, 380), dice.between(820, 1000)].map(lamp),
    figure(566, 694, 2.3, "coat", ink),
    figure(632, 694, 2.1, "sari", ink),
    stroke("M600 392V560", ink, 4),
    shape(
      "M470 466C490 376 710 376 730 466Q697 446 665 466Q632 446 600 466Q567 446 535 466Q502 446 470 466Z",
      "#F2455F",
    ),
    repeat(220, () =>
      stroke(
        `M${dice.between(0, WIDTH)} ${dice.between(-30, HEIGHT)}l-9 38`,
        "#FFF",
        1.4,
        dice.between(0.08, 0.35),
      ),
    ),
  ];
}

export function lanterns(dice, colours) {
  const { far, near, ink, light } = colours;
  const lantern = (index) => {
    const [x, y] = [60 + index * 135, 250 - (index - 4) ** 2 * 8 + dice.between(-25, 25)];
    return (
      stroke(`M${x} 0V${y + 52}`, ink, 2) +
      glow(x, y, 95) +
      box(x - 12, y - 32, 24, 64, ink) +
      disc(x, y, 28, "#F4683F") +
      disc(x, y, 17, light, 0.85)
    );
  };
  return [
    ridge(dice, 520, 220, far, 0.75),
    ridge(dice, 630, 150, near),
    box(440, 520, 320, 160, ink),
    repeat(8, (index) => box(462 + index * 35, 556, 30, 96, light, 0.9)),
    shape("M350 490Q450 500 490 430H710Q750 500 850 490Q820 540 760 540H440Q380 540 350 490Z", ink),
    stroke("M352 488Q450 498 490 428H710Q750 498 848 488", "#F4F1FF", 11),
    shape("M0 650Q300 690 600 668T1200 660V800H0Z", "#DDE0F6"),
    shape("M0 740Q400 700 700 750T1200 730V800H0Z", far, 0.4),
    glow(600, 670, 220),
    figure(dice.between(510, 565), 735, 1.5, "coat", ink),
    figure(dice.between(630, 690), 735, 1.38, "coat", "#B92E48"),
    repeat(9, lantern),
    specks(dice, 190, { size: 4, depth: HEIGHT }),
  ];
}

export function kites(dice, colours) {
  const { far, near, ink, light, top } = colours;
  const kite = (x, y, scale, fill) =>
    placed(
      x,
      y,
      scale,
      `<g transform="rotate(${dice.between(-10, 35)})">${shape("M0-50 46 0 0 54-46 0ZM0 50 13 72H-13Z", fill)}${shape("M0-50 46 0 0 54Z", top, 0.3)}</g>`,
    );
  return [
    moon(600, 560, 190, colours),
    birds(dice, colours),
    repeat(9, (index) =>
      kite(
        70 + index * 130,
        dice.between(90, 420),
        dice.between(0.25, 0.6),
        [light, near, "#3CC7C0"][index % 3],
      ),
    ),
    stroke("M585 560Q700 440 720 220", ink, 2),
    kite(720, 220, 1.5, light),
    towers(dice, { base: 720, rise: 130, fill: far, light }),
    [170, 1010].map((x) => pavilion(x, 700, 1.3, near)),
    box(0, 690, WIDTH, 110, ink),
    figure(545, 692, 2.1, "sari", ink),
    stroke("M560 530 585 560", ink, 9),
  ];
}
