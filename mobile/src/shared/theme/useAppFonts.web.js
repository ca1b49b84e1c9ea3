import { FontDisplay, useFonts } from "expo-font";
import { UPRIGHT_FONTS } from "./uprightFonts";

const FONTS = Object.fromEntries(
  Object.entries(UPRIGHT_FONTS).map(([family, uri]) => [
    family,
    { uri, display: FontDisplay.SWAP },
  ]),
);

/** A browser shows text at once, and swaps the fonts in when they arrive. */
export function useAppFonts() {
  useFonts(FONTS);
  return true;
}

export const ITALIC_STYLE = { fontStyle: "italic" };
