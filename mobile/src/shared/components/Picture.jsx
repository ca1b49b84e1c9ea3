import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { classes } from "@shared/utils/classes";
import { mediaUri } from "@shared/utils/mediaUri";

/** An upload in one of its sizes. Its box is laid out before it loads, so nothing jumps. */
export default function Picture({ url, size = "card", aspectRatio = 16 / 9, alt = "", className }) {
  const uri = mediaUri(url, size);
  return (
    <View
      className={classes("overflow-hidden rounded-picture bg-raised", className)}
      style={{ aspectRatio }}
    >
      <Image
        source={{ uri }}
        recyclingKey={uri}
        accessibilityLabel={alt}
        accessible={alt !== ""}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
