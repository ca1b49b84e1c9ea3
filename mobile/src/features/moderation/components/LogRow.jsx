import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { dotted, formatMoment } from "@shared/utils/format";
import { reviewAction } from "../services/moderatorActions";

const VERBS = {
  hide: "Hid",
  restore: "Restored",
  lock: "Locked",
  unlock: "Unlocked",
  pin: "Pinned",
  unpin: "Unpinned",
  move: "Moved",
  slow: "Set slow mode on",
  suspend: "Suspended",
  unsuspend: "Lifted the suspension of",
  reset: "Reset the profile of",
  resolve: "Handled reports about",
  dismiss: "Dismissed reports about",
};

export default function LogRow({
  entry: { action, item, postId, moderator, member, reason, createdAt },
}) {
  const subject =
    item.type === "member" ? member.displayName : `a ${item.type} by ${member.displayName}`;
  return (
    <Tappable
      role="link"
      onPress={reviewAction(item, postId).onPress}
      className="gap-0.5 border-b border-line px-4 py-3"
    >
      <Typography weight="medium">{`${VERBS[action]} ${subject}`}</Typography>
      {reason && <Typography variant="secondary">{reason}</Typography>}
      <Typography variant="label" tone="muted">
        {dotted(moderator.displayName, formatMoment(createdAt))}
      </Typography>
    </Tappable>
  );
}
