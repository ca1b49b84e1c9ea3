import { useQueryClient } from "@tanstack/react-query";
import { FED_BY_FOLLOWS } from "@features/follows";
import { topicKeys } from "./topicKeys";
import { sendHidden, sendReply, sendTopic, sendTopicFlag } from "./topicRequests";

/** The writes that change what a topic shows. Each refreshes the topic and the lists that it is in. */
export function useTopicWrites() {
  const queryClient = useQueryClient();

  function refresh(topicId) {
    queryClient.invalidateQueries({ queryKey: topicKeys.everythingOf(topicId) });
    // Lists are out of sight beneath the topic, and fetch again when the member comes back to them.
    for (const queryKey of [topicKeys.lists, FED_BY_FOLLOWS]) {
      queryClient.invalidateQueries({ queryKey, refetchType: "none" });
    }
  }

  return {
    async startTopic(forumId, input, sendKey) {
      const topic = await sendTopic(forumId, input, sendKey);
      refresh(topic.id);
      queryClient.setQueryData(topicKeys.topic(topic.id), topic);
      return topic;
    },
    // A refusal may mean that the topic has been locked, so it is refreshed either way.
    reply: (topicId, input, sendKey) =>
      sendReply(topicId, input, sendKey).finally(() => refresh(topicId)),
    setHidden: (post, isOn, reason) =>
      sendHidden(post.id, isOn, reason).then(() => refresh(post.topicId)),
    setFlag: (topicId, flag, isOn) =>
      sendTopicFlag(topicId, flag, isOn).then(() => refresh(topicId)),
  };
}
