import { ACCENTS } from "@charcha/contract";
import { paletteOf } from "./palette";
import tokens from "./tokens.json";

const TONES = ["text", "muted", "accent", "danger", "success"];

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function layOver(color, ground) {
  const [red, green, blue, opacity] = channelsOf(color);
  const beneath = channelsOf(ground);
  return [red, green, blue].map((value, place) => value * opacity + beneath[place] * (1 - opacity));
}

// Relative luminance and contrast as WCAG 2 defines them.
function luminanceOf(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...pair) {
  const [darker, lighter] = pair.map(luminanceOf).sort((one, other) => one - other);
  return (lighter + 0.05) / (darker + 0.05);
}

test("the measure gives WCAG's own figures", () => {
  expect(contrastOf(channelsOf("#000000"), channelsOf("#FFFFFF"))).toBeCloseTo(21);
  expect(contrastOf(channelsOf("#767676"), channelsOf("#FFFFFF"))).toBeCloseTo(4.54);
});

describe.each(Object.keys(tokens.schemes))("in the %s theme", (scheme) => {
  test.each(ACCENTS)("with %s, every text colour reaches 4.5:1 on every ground", (accent) => {
    const colors = paletteOf(scheme, accent);
    const grounds = {
      background: channelsOf(colors.background),
      surface: channelsOf(colors.surface),
      raised: channelsOf(colors.raised),
      "tinted background": layOver(colors.tint, colors.background),
      "tinted surface": layOver(colors.tint, colors.surface),
    };

    const tooFaint = TONES.flatMap((tone) =>
      Object.entries(grounds)
        .filter(([, ground]) => contrastOf(channelsOf(colors[tone]), ground) < 4.5)
        .map(([name]) => `${tone} on ${name}`),
    );

    expect(tooFaint).toEqual([]);
  });
});
