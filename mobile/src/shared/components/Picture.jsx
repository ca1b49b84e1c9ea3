import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePictureSource } from "@shared/hooks/usePictureSource";
import { classes } from "@shared/utils/classes";

/** An upload in one of its sizes. Its box is laid out before it loads, so nothing jumps. */
export default function Picture({ url, size = "card", aspectRatio = 16 / 9, alt = "", className }) {
  const source = usePictureSource(url, size);
  return (
    <View
      className={classes("overflow-hidden rounded-picture bg-raised", className)}
      style={{ aspectRatio }}
    >
      <Image
        {...source}
        accessibilityLabel={alt}
        accessible={alt !== ""}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
