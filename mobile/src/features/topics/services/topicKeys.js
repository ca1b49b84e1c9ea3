export const topicKeys = {
  lists: ["topics", "list"],
  list: (filters) => [...topicKeys.lists, filters],
  everythingOf: (topicId) => ["topics", "topic", topicId],
  topic: (topicId) => [...topicKeys.everythingOf(topicId), "summary"],
  pages: (topicId) => [...topicKeys.everythingOf(topicId), "page"],
  page: (topicId, page) => [...topicKeys.pages(topicId), page],
  post: (topicId, postId) => [...topicKeys.everythingOf(topicId), "post", postId],
  start: (topicId, place, visit) => ["topics", "start", topicId, place, visit],
  mentions: (typed, topicId) => ["topics", "mentions", typed, topicId],
};
