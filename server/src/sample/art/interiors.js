import {
  arch,
  box,
  disc,
  figure,
  glow,
  moon,
  placed,
  repeat,
  shape,
  specks,
  stroke,
  WIDTH,
} from "./shapes.js";

export function court(dice, colours) {
  const { far, near, ink, light } = colours;
  const column = (x) =>
    box(x - 23, 340, 46, 280, ink) +
    box(x - 33, 340, 66, 16, ink) +
    box(x - 33, 604, 66, 16, ink) +
    box(x - 12, 362, 5, 236, far, 0.6);
  return [
    specks(dice, 90, { size: 2, depth: 400 }),
    moon(dice.between(760, 940), 190, 80, colours),
    box(0, 470, WIDTH, 330, near),
    repeat(14, (index) => arch(28 + index * 88, 590, 34, 80, light, dice.between(0.05, 0.6))),
    box(290, 330, 620, 290, far),
    glow(600, 520, 330),
    arch(600, 620, 104, 220, light),
    [310, 405, 500, 700, 795, 890].map(column),
    shape("M250 342V306L600 160 950 306V342Z", ink),
    stroke(
      "M600 214V292M556 230H644M556 230 540 266H572ZM644 230 628 266H660ZM582 292H618",
      light,
      4,
    ),
    repeat(
      6,
      (index) =>
        box(240 - index * 70, 620 + index * 30, 720 + index * 140, 30, ink) +
        box(240 - index * 70, 620 + index * 30, 720 + index * 140, 2, far),
    ),
    shape("M548 620H652L780 800H420Z", light, 0.28),
    figure(600, 680, 1.75, "coat", ink),
  ];
}

export function stage(dice, { near, ink, light, horizon }) {
  const beam = (index) => {
    const [from, to] = [150 + index * 150, 600 + dice.between(-260, 260)];
    return (
      shape(`M${from} 50L${to - 110} 650H${to + 110}Z`, index % 2 ? light : horizon, 0.17) +
      glow(from, 60, 80) +
      disc(from, 60, 13, light)
    );
  };
  const curtain = shape("M0 0H230Q220 330 70 470Q130 570 120 660H0Z", ink, 0.9);
  const fan = (index) =>
    figure(index * 50 + dice.between(-10, 10), dice.between(960, 1000), 2.8, "coat", ink);
  return [
    box(0, 0, WIDTH, 640, ink, 0.45),
    repeat(4, (index) => arch(600, 640, 620 - index * 120, 560 - index * 70, horizon, 0.14)),
    repeat(7, beam),
    glow(600, 480, 280),
    box(0, 640, WIDTH, 160, near),
    `<ellipse cx="600" cy="652" rx="260" ry="22" fill="${light}" opacity="0.7"/>`,
    figure(600, 652, 2.9, "sari", ink),
    stroke("M535 652V420L566 398", ink, 5),
    specks(dice, 110, { size: 3, depth: 620 }),
    `${curtain}<g transform="translate(${WIDTH} 0) scale(-1 1)">${curtain}</g>`,
    repeat(25, fan),
  ];
}

export function chai(dice, colours) {
  const { far, near, ink, light } = colours;
  const glass = (x) =>
    placed(
      x,
      660,
      1.25,
      shape("M-52-150H52L38 0H-38Z", light, 0.4) +
        shape("M-46-112H46L36-8H-36Z", "#C9793B") +
        box(-46, -116, 92, 9, "#F3CFA0") +
        repeat(4, (index) =>
          stroke(`M${-30 + index * 20}-90L${-24 + index * 16}-14`, light, 3, 0.45),
        ) +
        repeat(2, (index) =>
          stroke(`M${index * 28 - 14}-165c-30-36 28-54 0-${dice.between(80, 120)}`, "#FFF", 6, 0.5),
        ),
    );
  const bulb = (index) => {
    const [x, y] = [index * 100, 170 - (index - 6) ** 2 * 3.3];
    return glow(x, y, 46) + disc(x, y + 6, 8, light);
  };
  return [
    specks(dice, 90, { size: 2, depth: 480 }),
    moon(dice.between(540, 700), 330, 120, colours),
    repeat(14, (index) => arch(index * 92, 660, 110, dice.between(90, 210), far, 0.8)),
    repeat(10, (index) => box(index * 125, dice.between(540, 610), 112, 200, near)),
    stroke("M0 48Q600 286 1200 48", ink, 3),
    repeat(13, bulb),
    box(0, 660, WIDTH, 140, ink),
    [515, 685].map(glass),
  ];
}

const PROFILE =
  "M350 800Q370 690 500 650Q545 620 535 540C470 490 455 400 490 330C530 255 660 250 700 330Q716 364 712 398Q716 416 742 458Q744 470 720 476Q718 486 727 497L715 506Q724 514 713 526Q718 562 690 568Q660 568 646 566Q630 620 668 660Q800 700 830 800Z";

const portraitWith =
  (hair) =>
  (dice, { ink, light, horizon }) => [
    glow(600, 410, 460),
    disc(600, 410, 265, light, 0.88),
    repeat(
      48,
      (index) =>
        `<g transform="rotate(${index * 7.5} 600 410)">${arch(600, 122, 20, index % 2 ? 30 : 52, horizon, 0.75)}</g>`,
    ),
    specks(dice, 60, { size: 3, depth: 700 }),
    shape(PROFILE, ink),
    hair(ink, horizon),
  ];

export const bun = portraitWith(
  (ink, trim) =>
    disc(462, 450, 66, ink) +
    repeat(8, (index) => disc(492 + Math.sin(index * 0.42) * 18, 388 + index * 18, 8, "#FFF6E5")) +
    shape("M572 492Q590 456 608 492Z", trim) +
    stroke("M590 452V474M520 664Q600 730 676 676", trim, 5),
);

export const waves = portraitWith(
  (ink, trim) =>
    shape(
      "M704 350C690 230 500 230 462 350C430 450 460 510 410 590Q380 660 430 720L570 640Z",
      ink,
    ) +
    stroke("M620 300C520 330 560 470 500 560Q470 620 490 670", trim, 4, 0.7) +
    disc(596, 470, 8, trim),
);

export const quiff = portraitWith(
  (ink, trim) =>
    shape("M476 410C440 300 530 244 620 250Q690 232 728 268Q742 310 700 340Z", ink) +
    stroke("M528 630 620 720 660 660 690 760", trim, 5, 0.8),
);

/** A channel's mark: a rangoli. */
export function rangoli(dice, { ink, light, horizon, far }) {
  const ring = (petals, reach, fill) =>
    repeat(
      petals,
      (index) =>
        `<g transform="rotate(${(index * 360) / petals} 600 400)">${shape(`M600 400Q${600 - reach / 3} ${400 - reach * 0.65} 600 ${400 - reach}Q${600 + reach / 3} ${400 - reach * 0.65} 600 400Z`, fill, 0.9)}</g>`,
    );
  const petals = Math.round(dice.between(5, 9));
  return [
    box(0, 0, WIDTH, 800, ink, 0.7),
    glow(600, 400, 480),
    ring(petals * 2, 320, far),
    ring(petals * 2, 250, horizon),
    ring(petals, 180, light),
    disc(600, 400, 36, ink),
  ];
}
