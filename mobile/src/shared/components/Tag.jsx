import { View } from "react-native";
import Typography from "./Typography";

export default function Tag({ title }) {
  return (
    <View className="shrink rounded-tag bg-tint px-1.5 py-px">
      <Typography variant="badge" weight="medium" tone="accent" numberOfLines={1}>
        {title}
      </Typography>
    </View>
  );
}
