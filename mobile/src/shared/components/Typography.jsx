import { Text } from "react-native";
import { classes } from "@shared/utils/classes";

const SIZES = {
  display: "text-display",
  title: "text-title",
  heading: "text-heading",
  article: "text-article",
  post: "text-post",
  secondary: "text-secondary",
  label: "text-label",
  badge: "text-badge",
};

const WEIGHTS = { regular: "font-regular", medium: "font-medium", semibold: "font-semibold" };

const TONES = {
  text: "text-text",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  success: "text-success",
  background: "text-background",
};

const HEADINGS = ["display", "title", "heading"];

/** All text in the app. `tone` names a colour token; "background" is for text on an inverse fill. */
export default function Typography({
  variant = "post",
  weight = HEADINGS.includes(variant) ? "semibold" : "regular",
  tone = "text",
  className,
  ...props
}) {
  return (
    <Text className={classes(SIZES[variant], WEIGHTS[weight], TONES[tone], className)} {...props} />
  );
}
