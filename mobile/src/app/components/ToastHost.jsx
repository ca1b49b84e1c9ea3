import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";

const CLEAR_OF_TAB_BAR = 76;

function renderNotice({ text1, isVisible, hide, props: { onPress } }) {
  if (!isVisible) return null;
  const notice = (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="mx-4 rounded-card bg-text px-4 py-3"
    >
      <Typography variant="secondary" weight="medium" tone="background">
        {text1}
      </Typography>
    </View>
  );
  if (!onPress) return notice;

  function open() {
    hide();
    onPress();
  }
  return (
    <Tappable role="link" onPress={open} className="max-w-full">
      {notice}
    </Tappable>
  );
}

const TOASTS = { notice: renderNotice };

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
