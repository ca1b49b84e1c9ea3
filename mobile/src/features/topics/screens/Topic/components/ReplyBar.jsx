import { describeWait, MESSAGES, suspensionMessage } from "@charcha/contract";
import { View } from "react-native";
import OfflineWriteNote from "@shared/components/OfflineWriteNote";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { useIsOnline } from "@shared/store/connectionStore";
import { useHasDraft } from "@shared/store/draftStore";
import { useViewer } from "@shared/store/sessionStore";
import { replyDraftKey, startReply } from "../../../utils/replies";

export default function ReplyBar({ topic }) {
  const isOnline = useIsOnline();
  const viewer = useViewer();
  const hasDraft = useHasDraft(replyDraftKey(topic.id)) && Boolean(viewer);
  const refusal = topic.locked
    ? MESSAGES.topicLocked
    : viewer?.suspension && suspensionMessage(viewer.suspension.reason);

  return (
    <View className="gap-2 border-t border-line px-4 py-2.5">
      {refusal ? (
        <Typography variant="secondary" tone="muted" className="py-2 text-center">
          {refusal}
        </Typography>
      ) : (
        <>
          <OfflineWriteNote />
          {topic.slowSeconds > 0 && (
            <Typography
              variant="label"
              tone="muted"
            >{`Slow mode: one post every ${describeWait(topic.slowSeconds)}.`}</Typography>
          )}
          <Tappable
            disabled={!isOnline}
            onPress={() => startReply(topic.id)}
            className="min-h-11 justify-center rounded-card bg-raised px-3.5"
          >
            <Typography tone={hasDraft ? "text" : "muted"}>
              {hasDraft ? "Finish your reply…" : "Write a reply…"}
            </Typography>
          </Tappable>
        </>
      )}
    </View>
  );
}
