import { MESSAGES } from "@charcha/contract";
import { memo, useState } from "react";
import { useIsBlocked } from "@features/safety";
import Button from "@shared/components/Button";
import FoldedPost from "./FoldedPost";
import PostMenuButton from "./PostMenuButton";
import PostRow from "./PostRow";
import TopicOpening from "./TopicOpening";

function Post({ post, topic, isLinked, onJump }) {
  const isBlocked = useIsBlocked(post.authorId);
  // By id, because the list reuses this row for other posts.
  const [unfoldedId, setUnfoldedId] = useState(null);

  if (post.hidden) {
    return (
      <FoldedPost post={post} isLinked={isLinked} note={MESSAGES.postRemoved}>
        <PostMenuButton post={post} topic={topic} />
      </FoldedPost>
    );
  }
  if (isBlocked && unfoldedId !== post.id) {
    return (
      <FoldedPost post={post} isLinked={isLinked} note="From a member you blocked">
        <Button
          kind="link"
          title="Show"
          label={`Show post ${post.position}`}
          onPress={() => setUnfoldedId(post.id)}
        />
      </FoldedPost>
    );
  }
  return <PostRow post={post} topic={topic} isLinked={isLinked} onJump={onJump} />;
}

function ThreadRow(props) {
  const post = <Post {...props} />;
  return props.post.position === 1 ? <TopicOpening topic={props.topic}>{post}</TopicOpening> : post;
}

export default memo(ThreadRow);
