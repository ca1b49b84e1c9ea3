import { View } from "react-native";
import Button from "@shared/components/Button";

/** Menu actions laid out as buttons. Falsy ones are skipped. */
export default function ActionButtons({ actions }) {
  return (
    <View className="flex-row flex-wrap gap-2 px-4 py-2">
      {actions.filter(Boolean).map(({ label, icon, onPress }) => (
        <Button
          key={label}
          kind="secondary"
          title={label}
          icon={icon}
          onPress={onPress}
          className="grow"
        />
      ))}
    </View>
  );
}
