import { LIMITS, schemas } from "@charcha/contract";
import { useState } from "react";
import { View } from "react-native";
import Composer from "@shared/components/Composer";
import Pane from "@shared/components/Pane";
import SwitchField from "@shared/components/SwitchField";
import TabStrip from "@shared/components/TabStrip";
import TextField from "@shared/components/TextField";
import { useDraftForm } from "@shared/hooks/useDraftForm";
import { isBlankHtml } from "@shared/utils/isBlankHtml";
import PostBodyField from "../../components/PostBodyField";
import { startTopic } from "../../services/topicWrites";
import PollFields from "./components/PollFields";

const TABS = [
  { value: "post", title: "Post" },
  { value: "poll", title: "Poll" },
];

const isBlank = ({ title, body, poll }) => title.trim() === "" && isBlankHtml(body) && !poll;

export default function NewTopicScreen({ navigation, route }) {
  const { forumId } = route.params;
  const [tab, setTab] = useState("post");

  const form = useDraftForm({
    draftKey: `topic:${forumId}`,
    purpose: "start a topic",
    schema: schemas.topicInput,
    blank: { title: "", body: "", spoiler: false, poll: null },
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
            limit={LIMITS.topicTitle}
            autoFocus
          />
          <SwitchField control={form.control} name="spoiler" title="This topic has spoilers" />
        </View>
        <PostBodyField
          control={form.control}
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
