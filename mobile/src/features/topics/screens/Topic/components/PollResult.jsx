import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import Icon from "@shared/components/Icon";
import Typography from "@shared/components/Typography";
import { classes } from "@shared/utils/classes";
import { countOf, formatCount } from "@shared/utils/format";

export default function PollResult({ option: { id, label, votes }, poll }) {
  const percent = poll.voterCount === 0 ? 0 : Math.round((100 * votes) / poll.voterCount);
  const isMine = poll.myOptionIds.includes(id);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${countOf(votes, "vote")}, ${percent}%${isMine ? ", your choice" : ""}`}
      className="overflow-hidden rounded-picture border border-line"
    >
      <View
        className={classes("absolute inset-y-0 left-0", isMine ? "bg-tint" : "bg-raised")}
        style={{ width: `${percent}%` }}
      />
      <View className="min-h-11 flex-row items-center gap-2 px-3 py-2">
        {isMine && <Icon as={CircleCheck} tone="accent" size={18} />}
        <Typography weight={isMine ? "semibold" : "regular"} className="flex-1">
          {label}
        </Typography>
        <Typography
          variant="label"
          tone="muted"
        >{`${formatCount(votes)} · ${percent}%`}</Typography>
      </View>
    </View>
  );
}
