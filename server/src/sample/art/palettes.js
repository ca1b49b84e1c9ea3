const palette = (top, middle, horizon, far, near, ink, light) => ({
  top,
  middle,
  horizon,
  far,
  near,
  ink,
  light,
});

/** The sky from the top down, three depths of silhouette, and the colour of lamps. */
export const PALETTES = {
  dusk: palette("#2A1250", "#C8386B", "#FFB067", "#8E2F63", "#4D1645", "#1D0A26", "#FFE0A0"),
  marigold: palette("#8F1D2C", "#EE6A2B", "#FFD469", "#C04A28", "#73201F", "#2C0C12", "#FFF3C9"),
  midnight: palette("#070C2B", "#1F3380", "#6D86D6", "#2A3B86", "#151F55", "#070A22", "#FFD98A"),
  monsoon: palette("#06242F", "#14707A", "#A9DDC2", "#24737A", "#0F434F", "#051B24", "#FFE29A"),
  frost: palette("#1A2C5C", "#6488C4", "#F8D5DA", "#7484BA", "#3B4A82", "#161D40", "#FFCB85"),
  violet: palette("#150A3A", "#6130B4", "#F291CE", "#6A3AA6", "#361A6E", "#120730", "#FFE3BC"),
  jade: palette("#08302B", "#2C8A62", "#F1E58E", "#3C8659", "#16513F", "#07211C", "#FFF6CF"),
  rose: palette("#5A1038", "#EA5580", "#FFD2B5", "#C04370", "#761D4B", "#2B0A20", "#FFF1DC"),
};
