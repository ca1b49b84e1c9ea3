import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { openPath } from "@shared/libs/navigation";
import { timeAgo } from "@shared/utils/format";

/** A reply outside its thread. */
export default function ReplyRow({ post: { title, excerpt, position, createdAt, targetPath } }) {
  return (
    <Tappable
      role="link"
      onPress={() => openPath(targetPath)}
      className="gap-1 border-b border-line px-4 py-3"
    >
      <Typography variant="secondary" weight="semibold" numberOfLines={1}>
        {title}
      </Typography>
      {excerpt !== "" && <Typography numberOfLines={3}>{excerpt}</Typography>}
      <Typography variant="label" tone="muted">{`#${position} · ${timeAgo(createdAt)}`}</Typography>
    </Tappable>
  );
}
