import { View } from "react-native";
import Tag from "@shared/components/Tag";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { capitalize, countOf, dotted, timeAgo } from "@shared/utils/format";
import { reviewAction } from "../../../services/moderatorActions";

export default function QueueRow({
  entry: { reported, author, copy, isGone, reportCount, reasons, createdAt },
}) {
  return (
    <Tappable
      role="link"
      onPress={reviewAction(reported, copy.postId).onPress}
      className="gap-1 border-b border-line px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Tag title={countOf(reportCount, "report")} />
        <Typography variant="label" tone="muted">
          {dotted(
            reported.type === "member"
              ? "Member"
              : `${capitalize(reported.type)} by ${author.displayName}`,
            timeAgo(createdAt),
            isGone && "already gone",
          )}
        </Typography>
      </View>
      <Typography weight="semibold" numberOfLines={2}>
        {copy.title}
      </Typography>
      <Typography variant="secondary" tone="muted" numberOfLines={2}>
        {dotted(...reasons)}
      </Typography>
    </Tappable>
  );
}
