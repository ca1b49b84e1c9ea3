import { View } from "react-native";
import Button from "./Button";
import Icon from "./Icon";
import Typography from "./Typography";

/** Stands where content would: what is the matter, and what to do next. `action` is { title, onPress }. */
export default function Notice({ icon, title, message, action }) {
  return (
    <View className="items-center gap-2 px-8 py-14">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-raised">
        <Icon as={icon} tone="muted" size={28} />
      </View>
      <Typography variant="heading" className="text-center">
        {title}
      </Typography>
      {message && (
        <Typography variant="secondary" tone="muted" className="text-center">
          {message}
        </Typography>
      )}
      {action && <Button {...action} className="mt-3 min-w-36" />}
    </View>
  );
}
