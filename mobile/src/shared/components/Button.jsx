import { ActivityIndicator } from "react-native";
import { useTheme } from "@shared/theme/palette";
import { classes } from "@shared/utils/classes";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Typography from "./Typography";

const KINDS = {
  primary: { fill: "bg-text", tone: "background" },
  secondary: { fill: "bg-raised", tone: "text" },
  link: { fill: "", tone: "accent" },
};

export default function Button({
  title,
  kind = "primary",
  icon,
  isBusy,
  disabled,
  className,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, tone } = KINDS[kind];
  return (
    <Tappable
      className={classes(
        "min-h-11 flex-row items-center justify-center gap-2 rounded-card px-4 py-2",
        fill,
        className,
      )}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon as={icon} tone={tone} size={20} />
      )}
      <Typography weight="semibold" tone={tone} className="shrink text-center">
        {title}
      </Typography>
    </Tappable>
  );
}
