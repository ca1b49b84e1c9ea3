import { isNewcomer, LIMITS, MESSAGES } from "@charcha/contract";
import { useState } from "react";
import { useController } from "react-hook-form";
import { ScrollView, View } from "react-native";
import Chip from "@shared/components/Chip";
import RichTextField from "@shared/components/editor/RichTextField";
import Typography from "@shared/components/Typography";
import { useSettledValue } from "@shared/hooks/useSettledValue";
import { useViewer } from "@shared/store/sessionStore";
import { useMentionsQuery } from "../services/useMentionsQuery";

function MentionSuggestions({ typed, topicId, onChoose }) {
  const { data } = useMentionsQuery(useSettledValue(typed), topicId);
  const members =
    data?.items.filter(({ username }) => username.toLowerCase().startsWith(typed.toLowerCase())) ??
    [];
  if (members.length === 0) return null;

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {members.map(({ id, username }) => (
          <Chip key={id} title={`@${username}`} onPress={() => onChoose(username)} />
        ))}
      </ScrollView>
    </View>
  );
}

// Said as soon as it could matter, and not only when the post is refused.
function NewcomerNote({ control }) {
  const viewer = useViewer();
  const [now] = useState(Date.now);
  const { field, fieldState } = useController({ control, name: "body" });
  if (!viewer || !isNewcomer(viewer, now) || fieldState.error || !/<img|@.*@/.test(field.value))
    return null;
  return (
    <Typography variant="label" tone="muted" className="px-5 pt-2">
      {MESSAGES.newcomer}
    </Typography>
  );
}

/** A form's `body`, for a topic's opening post or for a reply in `topicId`. */
export default function PostBodyField({ control, topicId, ...props }) {
  return (
    <>
      <NewcomerNote control={control} />
      <RichTextField
        control={control}
        name="body"
        limit={LIMITS.postBody}
        renderMentions={(typed, choose) => (
          <MentionSuggestions typed={typed} topicId={topicId} onChoose={choose} />
        )}
        {...props}
      />
    </>
  );
}
