import { ActivityIndicator, View } from "react-native";
import { useIsOnline } from "@shared/store/connectionStore";
import { useTheme } from "@shared/theme/palette";
import Button from "./Button";
import Typography from "./Typography";

/** The end of a list that has more to fetch. */
export default function MoreState({ hasFailed, onRetry }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  let content = <ActivityIndicator color={colors.muted} aria-label="Loading more" />;
  if (!isOnline) {
    content = (
      <Typography variant="label" tone="muted">
        More will load when you reconnect.
      </Typography>
    );
  } else if (hasFailed) {
    content = <Button kind="link" title="Couldn't load more. Retry" onPress={onRetry} />;
  }
  return <View className="min-h-16 items-center justify-center">{content}</View>;
}
