import { sql } from "kysely";
import { MESSAGES } from "#contract";
import { recordActivity } from "#features/feed";
import { countNewTopic } from "#features/forums";
import { loadUsableUploads, recordUses } from "#features/media";
import { HOUR, SECOND } from "#platform/clock.js";
import { plus } from "#platform/database/sql.js";
import { found, invalid, Refusal } from "#platform/errors.js";
import { takeTurn } from "#platform/rateLimits.js";
import { cleanRichText } from "#platform/richText/index.js";
import { dropTopic } from "./cacheTags.js";
import { createPoll } from "./polls.js";

const POSTING_LIMIT = {
  name: "post",
  max: 1,
  window: 10 * SECOND,
  message: "You can post once every 10 seconds.",
};

const HEAT_HALF_LIFE = 8 * HOUR;

// Heat is the logarithm of a sum in which each post weighs twice one that is a half-life older.
// So it ranks topics by recent activity without ever having to be aged.
function heatAfterPost(clock) {
  const weight = sql`${(clock.millis() / HEAT_HALF_LIFE) * Math.LN2}::float8`;
  return sql`greatest(heat, ${weight}) + ln(1 + exp(-least(abs(heat - ${weight}), 50)))`;
}

/** Gives the next post its position. The row stays locked, so posts join a topic one at a time. */
async function advanceTopic(tx, topicId, author) {
  const topic = await tx.db
    .updateTable("topics")
    .set({
      lastPosition: plus("lastPosition", 1),
      postCount: plus("postCount", 1),
      lastPosterId: author.id,
      lastPostAt: tx.clock.now(),
      heat: heatAfterPost(tx.clock),
    })
    .where("id", "=", topicId)
    .returning(["id", "forumId", "locked", "lastPosition"])
    .executeTakeFirst();
  if (found(topic, "topic").locked) throw new Refusal("topic_locked", MESSAGES.topicLocked);
  return topic;
}

async function checkQuote(tx, topicId, quotePostId) {
  const quoted = await tx.db
    .selectFrom("posts")
    .select("id")
    .where((row) => row.and({ id: quotePostId, topicId, hidden: false }))
    .executeTakeFirst();
  if (!quoted)
    throw invalid("The post that you quoted is not in this topic any more.", "quotePostId");
}

/** Adds a post to a topic and returns its id. */
export async function addPost(tx, author, topicId, { body, quotePostId }) {
  const content = await cleanRichText(body, {
    kind: "post",
    loadUploads: (ids) => loadUsableUploads(tx, author, ids, { field: "body" }),
  });
  const topic = await advanceTopic(tx, topicId, author);
  if (quotePostId) await checkQuote(tx, topicId, quotePostId);
  await takeTurn(tx, POSTING_LIMIT, author.id);

  const { id } = await tx.db
    .insertInto("posts")
    .values({
      topicId,
      position: topic.lastPosition,
      authorId: author.id,
      body: content.html,
      excerpt: content.excerpt,
      pictureId: content.pictureId,
      quotePostId,
      createdAt: tx.clock.now(),
    })
    .returning("id")
    .executeTakeFirst();
  await recordUses(tx, { type: "post", id }, content.mediaIds);

  const sources = [{ type: "forum", id: topic.forumId }];
  if (topic.lastPosition === 1) sources.push({ type: "user", id: author.id });
  await recordActivity(tx, { type: "topic", id: topicId }, sources);

  dropTopic(tx, topic);
  tx.emit("post.new", { topicId, postId: id });
  return id;
}

/** Starts a topic with its opening post and poll. Returns the topic's id. */
export async function startTopic(tx, author, forumId, { title, body, poll }) {
  await countNewTopic(tx, forumId);
  const now = tx.clock.now();
  const { id } = await tx.db
    .insertInto("topics")
    .values({
      forumId,
      authorId: author.id,
      title,
      lastPosterId: author.id,
      lastPostAt: now,
      createdAt: now,
    })
    .returning("id")
    .executeTakeFirst();
  if (poll) await createPoll(tx, id, poll);
  await addPost(tx, author, id, { body });
  return id;
}
