import { Pressable } from "react-native";
import TopLayer from "./TopLayer";

/** Lies over the whole app. A tap beside its content, Escape or Android's back button dismisses it. */
export default function Overlay({ label, onDismiss, children }) {
  return (
    <TopLayer label={label} onDismiss={onDismiss}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        className="absolute inset-0 bg-scrim"
      />
      {children}
    </TopLayer>
  );
}
