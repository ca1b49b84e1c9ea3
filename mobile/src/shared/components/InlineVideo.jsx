import { useIsFocused } from "@react-navigation/native";
import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import Play from "lucide-react-native/icons/play";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { mediaUri } from "@shared/utils/mediaUri";
import Button from "./Button";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Typography from "./Typography";

function Player({ url, onRetry }) {
  const player = useVideoPlayer(mediaUri(url, "video"));
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const isFocused = useIsFocused();

  useEffect(() => {
    player.play();
  }, [player]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  if (status === "error")
    return (
      <Button
        kind="link"
        title="Couldn't play this video. Retry"
        onPress={onRetry}
        className="flex-1"
      />
    );
  return <VideoView player={player} nativeControls playsInline style={styles.video} />;
}

/** A video that fetches nothing until it is tapped. */
export default function InlineVideo({ url, aspectRatio }) {
  const [attempt, setAttempt] = useState(0);
  const play = () => setAttempt(attempt + 1);

  return (
    <View className="mb-2.5 overflow-hidden rounded-picture bg-raised" style={{ aspectRatio }}>
      {attempt > 0 ? (
        <Player key={attempt} url={url} onRetry={play} />
      ) : (
        <Tappable onPress={play} className="flex-1 items-center justify-center gap-2">
          <View className="h-14 w-14 items-center justify-center rounded-full bg-text pl-0.5">
            <Icon as={Play} tone="background" size={24} isFilled />
          </View>
          <Typography variant="label" tone="muted">
            Play video
          </Typography>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
