import { MESSAGES } from "@charcha/contract";
import Typography from "@shared/components/Typography";
import PostFrame from "./PostFrame";
import PostMenuButton from "./PostMenuButton";

export default function RemovedPost({ post, topic, isLinked }) {
  return (
    <PostFrame post={post} isLinked={isLinked} className="min-h-12 flex-row items-center pr-1">
      <Typography variant="label" tone="muted" className="flex-1">
        {`#${post.position} · ${MESSAGES.postRemoved}`}
      </Typography>
      <PostMenuButton post={post} topic={topic} />
    </PostFrame>
  );
}
