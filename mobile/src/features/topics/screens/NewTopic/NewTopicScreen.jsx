import { schemas } from "@charcha/contract";
import { useState } from "react";
import { View } from "react-native";
import Composer from "@shared/components/Composer";
import RichTextField from "@shared/components/editor/RichTextField";
import Pane from "@shared/components/Pane";
import TabStrip from "@shared/components/TabStrip";
import TextField from "@shared/components/TextField";
import { useDraftForm } from "@shared/hooks/useDraftForm";
import { isBlankHtml } from "@shared/utils/isBlankHtml";
import { useTopicWrites } from "../../services/useTopicWrites";
import PollFields from "./components/PollFields";

const TABS = [
  { value: "post", title: "Post" },
  { value: "poll", title: "Poll" },
];

const isBlank = ({ title, body, poll }) => title.trim() === "" && isBlankHtml(body) && !poll;

export default function NewTopicScreen({ navigation, route }) {
  const { forumId } = route.params;
  const [tab, setTab] = useState("post");
  const { startTopic } = useTopicWrites();

  const form = useDraftForm({
    draftKey: `topic:${forumId}`,
    purpose: "start a topic",
    schema: schemas.topicInput,
    blank: { title: "", body: "", poll: null },
    isBlank,
    send: (input, sendKey) => startTopic(forumId, input, sendKey),
    onSent: (topic) => navigation.replace("Topic", { id: topic.id }),
    onProblem: (field) => setTab(field === "poll" ? "poll" : "post"),
  });

  return (
    <Composer title="New topic" sendTitle="Post topic" form={form}>
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      <Pane isShown={tab === "post"}>
        <View className="px-5 pt-3">
          <TextField
            control={form.control}
            name="title"
            label="Title"
            hidesLabel
            placeholder="Title"
            autoFocus
          />
        </View>
        <RichTextField
          control={form.control}
          name="body"
          label="Your post"
          placeholder="What's on your mind?"
        />
      </Pane>
      <Pane isShown={tab === "poll"}>
        <PollFields form={form} />
      </Pane>
    </Composer>
  );
}
