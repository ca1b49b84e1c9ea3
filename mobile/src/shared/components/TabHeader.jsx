import { View } from "react-native";
import Typography from "./Typography";

/** The header of a tab: its title, or `children` in its place, and `actions` on the right. */
export default function TabHeader({ title, actions, children }) {
  return (
    <View className="min-h-14 flex-row items-center justify-between pl-4 pr-1">
      {children ?? (
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      )}
      <View className="flex-row items-center">{actions}</View>
    </View>
  );
}
