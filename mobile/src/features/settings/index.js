export { useAppearanceSync } from "./hooks/useAppearanceSync";
export { default as SettingsScreen } from "./screens/Settings/SettingsScreen";
