import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import Typography from "@shared/components/Typography";

const CLEAR_OF_TAB_BAR = 76;

const TOASTS = {
  notice: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" aria-live="polite" className="mx-4 rounded-card bg-text px-4 py-3">
        <Typography variant="secondary" weight="medium" tone="background">
          {text1}
        </Typography>
      </View>
    ),
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOASTS}
      type="notice"
      position="bottom"
      bottomOffset={bottom + CLEAR_OF_TAB_BAR}
    />
  );
}
