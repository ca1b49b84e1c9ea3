/** A topic's pages. */
export const topicTag = (id) => `topic:${id}`;

/** A forum's lists of topics. */
export const topicListTag = (forumId) => `topics:${forumId}`;

export const BUSIEST_TAG = "busiest-topics";

/** Forgets every cached answer that shows the topic. */
export const dropTopic = (tx, { id, forumId }) =>
  tx.drop(topicTag(id), topicListTag(forumId), BUSIEST_TAG);
