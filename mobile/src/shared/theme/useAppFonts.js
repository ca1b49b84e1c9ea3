import { useFonts } from "expo-font";
import { UPRIGHT_FONTS } from "./uprightFonts";

const FONTS = {
  ...UPRIGHT_FONTS,
  // iOS does not slant a font that has no italic of its own.
  NotoSans_400Regular_Italic: require("@expo-google-fonts/noto-sans/400Regular_Italic/NotoSans_400Regular_Italic.ttf"),
};

/** Loads the bundled fonts, and says whether text can be drawn yet. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || Boolean(error);
}

export const ITALIC_STYLE = { fontFamily: "NotoSans_400Regular_Italic", fontStyle: "normal" };
