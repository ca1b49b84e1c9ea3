import { View } from "react-native";
import ErrorText from "./ErrorText";
import Typography from "./Typography";

/** A control with its label above and its error below. */
export default function Field({ label, error, children }) {
  return (
    <View className="gap-1.5">
      {label && (
        <Typography variant="label" weight="medium" tone="muted">
          {label}
        </Typography>
      )}
      {children}
      <ErrorText message={error} />
    </View>
  );
}
