export const topicKeys = {
  lists: ["topics", "list"],
  list: (forumId) => [...topicKeys.lists, forumId],
  everythingOf: (topicId) => ["topics", "topic", topicId],
  topic: (topicId) => [...topicKeys.everythingOf(topicId), "summary"],
  thread: (topicId, start) => [...topicKeys.everythingOf(topicId), "thread", start],
};
