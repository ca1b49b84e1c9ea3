import { openScreen } from "@shared/libs/navigation";
import { gateWrite } from "@shared/libs/writeGate";

export const replyCountOf = (topic) => Math.max(0, topic.postCount - 1);

export const replyDraftKey = (topicId) => `reply:${topicId}`;

/** Opens the composer. `params` may name a post to `quote`, or one to `answer` and the username that the reply is `to`. */
export const startReply = (topicId, params) =>
  gateWrite("reply to this topic", () => openScreen("Reply", { topicId, ...params }));
