import Icon from "./Icon";
import Tappable from "./Tappable";
import Typography from "./Typography";

/** A row in a menu or a list of settings. `trailingIcon` is a chevron or a tick. */
export default function MenuRow({ icon, title, trailingIcon, isDestructive, ...props }) {
  const tone = isDestructive ? "danger" : "text";
  return (
    <Tappable className="min-h-[52px] flex-row items-center gap-3.5 px-4 py-2" {...props}>
      {icon && <Icon as={icon} tone={tone} />}
      <Typography weight="medium" tone={tone} className="flex-1">
        {title}
      </Typography>
      {trailingIcon && <Icon as={trailingIcon} tone="muted" size={20} />}
    </Tappable>
  );
}
