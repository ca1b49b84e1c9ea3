import ChartBar from "lucide-react-native/icons/chart-bar";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { View } from "react-native";
import Avatar from "@shared/components/Avatar";
import Card from "@shared/components/Card";
import Picture from "@shared/components/Picture";
import Tag from "@shared/components/Tag";
import Typography from "@shared/components/Typography";
import { countOf, formatCount, timeAgo } from "@shared/utils/format";
import { replyCountOf } from "../utils/replies";
import Count from "./Count";

export default function TopicCard({ item: topic }) {
  const { author, likeCount } = topic;
  const replyCount = replyCountOf(topic);

  return (
    <Card item={topic}>
      <View className="flex-row items-center gap-2.5">
        <Avatar name={author.displayName} url={author.avatarUrl} size={40} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Typography
              variant="secondary"
              weight="semibold"
              numberOfLines={1}
              className="max-w-[60%]"
            >
              {author.displayName}
            </Typography>
            <Tag title={topic.forumName} />
          </View>
          <Typography variant="label" tone="muted">
            {replyCount > 0 ? `Last reply ${timeAgo(topic.lastPostAt)}` : timeAgo(topic.createdAt)}
          </Typography>
        </View>
      </View>
      <View className="gap-0.5">
        <Typography variant="heading" numberOfLines={3}>
          {topic.title}
        </Typography>
        {topic.excerpt !== "" && (
          <Typography tone="muted" numberOfLines={2}>
            {topic.excerpt}
          </Typography>
        )}
      </View>
      {topic.picture && <Picture url={topic.picture.url} aspectRatio={2} />}
      <View className="flex-row gap-4 pt-0.5">
        <Count
          icon={MessageCircle}
          text={formatCount(replyCount)}
          role="img"
          aria-label={countOf(replyCount, "reply", "replies")}
        />
        <Count
          icon={Heart}
          text={formatCount(likeCount)}
          role="img"
          aria-label={countOf(likeCount, "like")}
        />
        {topic.pollId && <Count icon={ChartBar} text="Poll" />}
      </View>
    </Card>
  );
}
