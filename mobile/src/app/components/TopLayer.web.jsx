import { Modal } from "react-native";
import ThemeScope from "@shared/theme/ThemeScope";

/** A modal holds the keyboard's focus. It stands outside the app's own element, and so outside its colours. */
export default function TopLayer({ label, onDismiss, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
