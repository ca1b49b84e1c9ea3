import { useTheme } from "@shared/theme/palette";

/** A Lucide icon in a colour token. It is decoration: the control around it carries the label. */
export default function Icon({ as: Glyph, tone = "text", size = 22, isFilled }) {
  const color = useTheme().colors[tone];
  return (
    <Glyph
      color={color}
      fill={isFilled ? color : "none"}
      size={size}
      strokeWidth={1.8}
      aria-hidden
    />
  );
}
