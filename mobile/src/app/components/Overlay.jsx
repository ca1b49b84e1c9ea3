import { Modal, Pressable } from "react-native";
import ThemeScope from "@shared/theme/ThemeScope";

/** Lies over the whole app. A tap beside its content, Escape or Android's back button dismisses it. */
export default function Overlay({ label, onDismiss, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {/* In a browser a modal stands outside the app's own element, and so outside its colours. */}
      <ThemeScope>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          className="absolute inset-0 bg-scrim"
        />
        {children}
      </ThemeScope>
    </Modal>
  );
}
