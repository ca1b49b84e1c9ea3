import sharp from "sharp";
import { diceFor } from "../random.js";
import * as interiors from "./interiors.js";
import * as landscapes from "./landscapes.js";
import { PALETTES } from "./palettes.js";
import { box, HEIGHT, WIDTH } from "./shapes.js";

const SCENES = { ...landscapes, ...interiors };

const FRAMES = { wide: [1200, 750], square: [560, 560], poster: [560, 840] };

/** Paints `art`, which names a scene and a palette as in "haveli dusk", and returns a JPEG stream. */
export function paint(art, { frame, seed }) {
  const [scene, palette] = art.split(" ");
  const colours = PALETTES[palette];
  const [width, height] = FRAMES[frame];

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${WIDTH} ${HEIGHT}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${colours.top}"/>
      <stop offset="0.42" stop-color="${colours.middle}"/>
      <stop offset="0.78" stop-color="${colours.horizon}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${colours.light}" stop-opacity="0.7"/>
      <stop offset="0.45" stop-color="${colours.light}" stop-opacity="0.22"/>
      <stop offset="1" stop-color="${colours.light}" stop-opacity="0"/>
    </radialGradient>
    ${box(0, 0, WIDTH, HEIGHT, "url(#sky)")}
    ${SCENES[scene](diceFor(seed), colours).flat().join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: "4:4:4" });
}
