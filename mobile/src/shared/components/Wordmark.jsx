import { APP_NAME } from "@charcha/contract";
import { View } from "react-native";
import Letters from "@shared/assets/wordmark.svg";
import { useTheme } from "@shared/theme/palette";

const ASPECT_RATIO = 6.4;

export default function Wordmark({ height }) {
  return (
    <View accessible role="img" aria-label={APP_NAME}>
      <Letters color={useTheme().colors.text} height={height} width={height * ASPECT_RATIO} />
    </View>
  );
}
