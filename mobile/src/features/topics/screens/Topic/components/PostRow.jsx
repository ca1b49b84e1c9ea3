import { MESSAGES, paths } from "@charcha/contract";
import { View } from "react-native";
import Avatar from "@shared/components/Avatar";
import RichText from "@shared/components/richText/RichText";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { openPath } from "@shared/libs/navigation";
import { timeAgo } from "@shared/utils/format";
import PostButtons from "./PostButtons";
import PostFrame from "./PostFrame";
import PostMenuButton from "./PostMenuButton";

function Quote({ quote: { hidden, authorName, excerpt }, onPress }) {
  return (
    <Tappable
      role="link"
      onPress={onPress}
      className="mb-2 min-h-11 justify-center rounded-tag border-l-2 border-muted bg-raised px-2.5 py-2"
    >
      <Typography variant="secondary" tone="muted" numberOfLines={3}>
        {!hidden && (
          <Typography variant="secondary" weight="semibold">{`${authorName} `}</Typography>
        )}
        {hidden ? MESSAGES.postRemoved : excerpt || "shared a picture"}
      </Typography>
    </Tappable>
  );
}

export default function PostRow({ post, topic, isLinked, onJump }) {
  const { author } = post;
  return (
    <PostFrame post={post} isLinked={isLinked} className="pt-2">
      <View className="flex-row items-center pb-1 pr-1">
        <Tappable
          role="link"
          onPress={() => openPath(paths.member(author.id))}
          className="min-h-11 shrink flex-row items-center gap-2"
        >
          <Avatar name={author.displayName} url={author.avatarUrl} />
          <Typography variant="secondary" weight="semibold" numberOfLines={1} className="shrink">
            {author.displayName}
          </Typography>
        </Tappable>
        <Typography variant="label" tone="muted" className="grow pl-2">
          {`#${post.position} · ${timeAgo(post.createdAt)}`}
        </Typography>
        <PostMenuButton post={post} topic={topic} />
      </View>
      <View className="-mb-2.5 pr-4">
        {post.quote && (
          <Quote quote={post.quote} onPress={() => onJump({ post: post.quotePostId })} />
        )}
        <RichText html={post.body} />
      </View>
      <PostButtons post={post} canReply={!topic.locked} />
    </PostFrame>
  );
}
