import { Pressable } from "react-native";
import { classes } from "@shared/utils/classes";

/** Whatever can be tapped. It dims while pressed, and when disabled. */
export default function Tappable({ role = "button", label, className, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={classes("active:opacity-60", props.disabled && "opacity-40", className)}
      {...props}
    />
  );
}
