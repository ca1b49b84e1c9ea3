import ChartBar from "lucide-react-native/icons/chart-bar";
import Lock from "lucide-react-native/icons/lock";
import Pin from "lucide-react-native/icons/pin";
import { View } from "react-native";
import Icon from "@shared/components/Icon";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { openCard } from "@shared/libs/navigation";
import { countOf, dotted, timeAgo } from "@shared/utils/format";
import { replyCountOf } from "../utils/replies";

const TRAITS = [
  { field: "pinned", word: "Pinned", icon: Pin },
  { field: "locked", word: "Locked", icon: Lock },
  { field: "pollId", word: "Poll", icon: ChartBar },
];

export default function TopicRow({ topic }) {
  const traits = TRAITS.filter(({ field }) => topic[field]);
  const details = dotted(
    ...traits.map(({ word }) => word),
    countOf(replyCountOf(topic), "reply", "replies"),
    `${topic.lastPoster.displayName}, ${timeAgo(topic.lastPostAt)}`,
  );

  return (
    <Tappable
      role="link"
      onPress={() => openCard(topic)}
      className="gap-1 border-b border-line px-4 py-3"
    >
      <View className="flex-row gap-1.5">
        {traits.length > 0 && (
          <View className="pt-[3px]">
            <Icon as={traits[0].icon} tone="accent" size={17} />
          </View>
        )}
        <Typography weight="semibold" numberOfLines={2} className="flex-1">
          {topic.title}
        </Typography>
      </View>
      <Typography variant="label" tone="muted" numberOfLines={2}>
        {details}
      </Typography>
    </Tappable>
  );
}
