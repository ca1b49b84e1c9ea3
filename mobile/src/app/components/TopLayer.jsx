import { useEffect } from "react";
import { BackHandler, View } from "react-native";

/** Not a native Modal: iOS cannot present a share sheet, or another modal, while one is closing. */
export default function TopLayer({ onDismiss, children }) {
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <View aria-modal onAccessibilityEscape={onDismiss} className="absolute inset-0">
      {children}
    </View>
  );
}
