import Button from "@shared/components/Button";
import Chip from "@shared/components/Chip";
import { useFollow } from "../services/useFollow";

/** A page's main button, or `isCompact` in a row. */
export default function FollowButton({ item, isCompact }) {
  const { isOn, toggle } = useFollow(item);
  const title = isOn ? "Following" : "Follow";
  const props = { title, label: `${title} ${item.title}`, onPress: toggle };

  if (isCompact) return <Chip {...props} isFilled={isOn} />;
  return <Button {...props} kind={isOn ? "secondary" : "primary"} className="flex-1" />;
}
