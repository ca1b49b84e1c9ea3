import { View } from "react-native";
import { formatUnread } from "@shared/utils/format";
import Typography from "./Typography";

export default function UnreadPill({ count }) {
  if (!count) return null;
  return (
    <View className="rounded-chip bg-accent px-2 py-px">
      <Typography variant="badge" weight="semibold" tone="background">
        {`${formatUnread(count)} new`}
      </Typography>
    </View>
  );
}
