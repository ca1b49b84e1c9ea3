export const moderationKeys = {
  queue: ["moderation", "queue"],
  log: ["moderation", "log"],
  reports: ({ type, id }) => ["moderation", "reports", type, id],
  context: (postId) => ["moderation", "context", postId],
  record: (memberId) => ["moderation", "record", memberId],
};
