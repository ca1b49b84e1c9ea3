import { createContext, useContext } from "react";
import tokens from "./tokens.json";

// Opacities in hex, for the soft ground behind a tag or a highlighted post.
const TINT_OPACITY = { dark: "24", light: "14" };

export function paletteOf(scheme, accentName) {
  const accent = tokens.accents[accentName][scheme];
  return { ...tokens.schemes[scheme], accent, tint: `${accent}${TINT_OPACITY[scheme]}` };
}

export const ThemeContext = createContext(null);

/** `{ scheme, colors }`, for what a class cannot reach: icons, SVG and third-party components. */
export const useTheme = () => useContext(ThemeContext);
