import { View } from "react-native";
import { classes } from "@shared/utils/classes";

/** A post's place in the thread, highlighted when a link led to it. */
export default function PostFrame({ post, isLinked, className, children }) {
  return (
    <View
      role="article"
      aria-label={`Post ${post.position}${isLinked ? ", highlighted" : ""}`}
      className={classes("border-b border-line pl-4", isLinked && "bg-tint", className)}
    >
      {isLinked && <View className="absolute inset-y-0 left-0 w-[3px] bg-accent" />}
      {children}
    </View>
  );
}
