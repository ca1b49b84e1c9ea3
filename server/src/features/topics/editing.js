import { isNewcomer, MESSAGES, NEWCOMER_LIMITS } from "#contract";
import { replaceUses } from "#features/media";
import { loadWatchers } from "#features/reading";
import { HOUR, MINUTE } from "#platform/clock.js";
import { notFound, Refusal } from "#platform/errors.js";
import { takeTurn } from "#platform/rateLimits.js";
import { notifyOfPost, preparePost } from "./postContent.js";
import {
  announcePostChange,
  applyToTopic,
  holdPost,
  holdTopic,
  setPostHidden,
  setTopicHidden,
} from "./topicState.js";

const EDITING_LIMIT = {
  name: "edit",
  max: 30,
  window: 10 * MINUTE,
  message: "That's a lot of edits.",
};

// Or a newcomer could reach any number of members by swapping one post's mentions again and again.
const ADDED_MENTIONS_LIMIT = {
  name: "added-mentions",
  max: NEWCOMER_LIMITS.mentions,
  window: NEWCOMER_LIMITS.hours * HOUR,
  message: MESSAGES.newcomer,
};

function checkOwn(author, what, { authorId, hidden }) {
  if (hidden) throw notFound(what);
  if (authorId !== author.id)
    throw new Refusal("forbidden", `You can only change your own ${what}s.`);
}

async function holdOwnPost(tx, author, id) {
  const { topic, post } = await holdPost(tx, id);
  checkOwn(author, "post", { ...post, hidden: post.hidden || topic.hidden });
  return { topic, post };
}

async function startEdit(tx, author, topic) {
  if (topic.locked) throw new Refusal("topic_locked", MESSAGES.topicLocked);
  await takeTurn(tx, EDITING_LIMIT, author.id);
}

export async function changeOwnTopic(tx, author, id, changes) {
  const topic = await holdTopic(tx, id);
  checkOwn(author, "topic", topic);
  await startEdit(tx, author, topic);
  await applyToTopic(tx, topic, changes);
}

/** Keeps the earlier text for moderators, and tells those who are newly mentioned. */
export async function editPost(tx, author, id, { body }) {
  const { topic, post } = await holdOwnPost(tx, author, id);
  await startEdit(tx, author, topic);
  const { columns, mediaIds, mentionedIds } = await preparePost(tx, author, body);
  if (columns.body === post.body) return;
  if (isNewcomer(author, tx.clock.millis())) {
    for (const username of columns.mentions)
      if (!post.mentions.includes(username)) await takeTurn(tx, ADDED_MENTIONS_LIMIT, id);
  }

  const now = tx.clock.now();
  await tx.db
    .insertInto("postRevisions")
    .values({ postId: id, body: post.body, replacedAt: now })
    .execute();
  await tx.db
    .updateTable("posts")
    .set({ ...columns, editedAt: now })
    .where("id", "=", id)
    .execute();
  await replaceUses(tx, { type: "post", id }, mediaIds);
  const { mutedIds } = await loadWatchers(tx, topic.id);
  await notifyOfPost(tx, post, { mentionedIds, mutedIds });
  announcePostChange(tx, topic, post);
}

/** Erases the words, earlier versions too. A topic with nothing left in it goes as well. */
export async function deletePost(tx, author, id) {
  const { topic } = await holdOwnPost(tx, author, id);
  await setPostHidden(tx, id, true);
  await tx.db
    .updateTable("posts")
    .set({ deleted: true, body: "", excerpt: "", pictureId: null, mentions: [] })
    .where("id", "=", id)
    .execute();
  await tx.db.deleteFrom("postRevisions").where("postId", "=", id).execute();
  if (topic.postCount === 1) await setTopicHidden(tx, topic.id, true);
}
