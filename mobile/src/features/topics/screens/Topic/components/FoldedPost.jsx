import Typography from "@shared/components/Typography";
import PostFrame from "./PostFrame";

/** One line in a post's place, saying why it is not shown. */
export default function FoldedPost({ post, isLinked, note, children }) {
  return (
    <PostFrame post={post} isLinked={isLinked} className="min-h-12 flex-row items-center pr-1">
      <Typography variant="label" tone="muted" className="flex-1">
        {`#${post.position} · ${note}`}
      </Typography>
      {children}
    </PostFrame>
  );
}
