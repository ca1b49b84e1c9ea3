import ChartBar from "lucide-react-native/icons/chart-bar";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Pin from "lucide-react-native/icons/pin";
import { View } from "react-native";
import Icon from "@shared/components/Icon";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import UnreadPill from "@shared/components/UnreadPill";
import { openCard } from "@shared/libs/navigation";
import { countOf, dotted, timeAgo } from "@shared/utils/format";
import { replyCountOf } from "../utils/replies";

const TRAITS = [
  { field: "pinned", word: "Pinned", icon: Pin },
  { field: "locked", word: "Locked", icon: Lock },
  { field: "spoiler", word: "Spoilers", icon: EyeOff },
  { field: "pollId", word: "Poll", icon: ChartBar },
];

/** A topic in a list. Outside its own forum it `namesForum`. One that has been read is dimmed. */
export default function TopicRow({ topic, namesForum }) {
  const traits = TRAITS.filter(({ field }) => topic[field]);
  const isRead = topic.unreadCount === 0;
  const details = dotted(
    namesForum && topic.forumName,
    ...traits.map(({ word }) => word),
    countOf(replyCountOf(topic), "reply", "replies"),
    `${topic.lastPoster.displayName}, ${timeAgo(topic.lastPostAt)}`,
  );

  return (
    <Tappable
      role="link"
      onPress={() => openCard(topic)}
      className="flex-row items-center gap-3 border-b border-line px-4 py-3"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row gap-1.5">
          {traits.length > 0 && (
            <View className="pt-[3px]">
              <Icon as={traits[0].icon} tone="accent" size={17} />
            </View>
          )}
          <Typography
            weight={isRead ? "medium" : "semibold"}
            tone={isRead ? "muted" : "text"}
            numberOfLines={2}
            className="flex-1"
          >
            {topic.title}
          </Typography>
        </View>
        <Typography variant="label" tone="muted" numberOfLines={2}>
          {details}
        </Typography>
      </View>
      <UnreadPill count={topic.unreadCount} />
    </Tappable>
  );
}
