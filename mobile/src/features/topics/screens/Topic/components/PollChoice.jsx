import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import Icon from "@shared/components/Icon";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { classes } from "@shared/utils/classes";

export default function PollChoice({ label, isMulti, isChosen, onPress }) {
  const [empty, ticked] = isMulti ? [Square, SquareCheck] : [Circle, CircleCheck];
  return (
    <Tappable
      role={isMulti ? "checkbox" : "radio"}
      aria-checked={isChosen}
      onPress={onPress}
      className={classes(
        "min-h-11 flex-row items-center gap-2.5 rounded-picture border px-3 py-2",
        isChosen ? "border-text" : "border-line",
      )}
    >
      <Icon as={isChosen ? ticked : empty} tone={isChosen ? "text" : "muted"} size={20} />
      <Typography className="flex-1">{label}</Typography>
    </Tappable>
  );
}
