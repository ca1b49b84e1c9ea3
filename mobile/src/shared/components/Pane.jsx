import { View } from "react-native";

/** One tab's content. It stays mounted while hidden, so that an editor in it keeps its text and history. */
export default function Pane({ isShown, children }) {
  return (
    <View className="flex-1" style={{ display: isShown ? "flex" : "none" }}>
      {children}
    </View>
  );
}
