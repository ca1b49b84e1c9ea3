import { isNewcomer, measureRichText, MESSAGES, NEWCOMER_LIMITS } from "#contract";
import { loadUsableUploads } from "#features/media";
import { findByUsernames } from "#features/members";
import { notifyOfItem } from "#features/notifications";
import { loadWatchers } from "#features/reading";
import { Refusal } from "#platform/errors.js";
import { cleanRichText } from "#platform/richText/index.js";

/** Cleans a post's body. Returns its `columns`, and the uploads and members that it names. */
export async function preparePost(tx, author, body) {
  const { html, excerpt, pictureId, mediaIds, mentioned } = await cleanRichText(body, {
    kind: "post",
    loadUploads: (ids) => loadUsableUploads(tx, author, ids, { field: "body" }),
    findMembers: (usernames) => findByUsernames(tx, usernames),
  });

  const isTooMuch = () =>
    mentioned.length > NEWCOMER_LIMITS.mentions ||
    measureRichText(html).mediaCount > NEWCOMER_LIMITS.pictures;
  if (isNewcomer(author, tx.clock.millis()) && isTooMuch())
    throw new Refusal("too_new", MESSAGES.newcomer, { field: "body" });

  return {
    columns: {
      body: html,
      excerpt,
      pictureId,
      mentions: mentioned.map(({ username }) => username),
    },
    mediaIds,
    mentionedIds: mentioned.map(({ id }) => id),
  };
}

/**
 * Tells those whom a post mentions. When it is a new reply, `answeredIds` are the members that it
 * answers, and they and the topic's watchers are told too. Whoever has muted the topic hears nothing.
 */
export async function notifyOfPost(tx, { id, topicId, authorId }, { mentionedIds, answeredIds }) {
  if (mentionedIds.length === 0 && !answeredIds) return;
  const { watchingIds, mutedIds } = await loadWatchers(tx, topicId);
  const unmuted = (ids) => ids.filter((userId) => !mutedIds.includes(userId));
  await notifyOfItem(tx, {
    item: { type: "post", id },
    actorId: authorId,
    mentionedIds: unmuted(mentionedIds),
    repliedIds: answeredIds ? [...unmuted(answeredIds), ...watchingIds] : [],
  });
}
