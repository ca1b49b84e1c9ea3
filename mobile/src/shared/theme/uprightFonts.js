// Each file by name: the package's index would bundle all eighteen.
export const UPRIGHT_FONTS = {
  NotoSans_400Regular: require("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf"),
  NotoSans_500Medium: require("@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf"),
  NotoSans_600SemiBold: require("@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf"),
};
