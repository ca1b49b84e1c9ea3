import { sql } from "kysely";
import { setUsesWithdrawn } from "#features/media";
import { plus } from "#platform/database/sql.js";
import { found } from "#platform/errors.js";
import { dropTopic } from "./cacheTags.js";

/** Sets `locked` or `pinned`. Returns whether that changed anything. */
export async function setTopicFlag(tx, id, flag, isOn) {
  const topic = await tx.db
    .selectFrom("topics")
    .select(["id", "forumId", flag])
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (found(topic, "topic")[flag] === isOn) return false;

  await tx.db.updateTable("topics").set(flag, isOn).where("id", "=", id).execute();
  dropTopic(tx, topic);
  return true;
}

/** Hides a post with its pictures, or restores it. Returns whether that changed anything. */
export async function setPostHidden(tx, id, hidden) {
  // The topic is locked first, as when posting, so that its last poster is worked out from settled rows.
  const topic = await tx.db
    .selectFrom("topics")
    .select(["id", "forumId"])
    .where("id", "=", sql`(select topic_id from posts where id = ${id})`)
    .forNoKeyUpdate()
    .executeTakeFirst();
  found(topic, "post");

  const changed = await tx.db
    .updateTable("posts")
    .set({ hidden })
    .where((row) => row.and({ id, hidden: !hidden }))
    .returning("id")
    .executeTakeFirst();
  if (!changed) return false;

  const lastPosterId = sql`coalesce(
    (select author_id from posts where topic_id = topics.id and not hidden order by position desc limit 1),
    author_id)`;
  await tx.db
    .updateTable("topics")
    .set({ postCount: plus("postCount", hidden ? -1 : 1), lastPosterId })
    .where("id", "=", topic.id)
    .execute();
  await setUsesWithdrawn(tx, { type: "post", id }, hidden);
  dropTopic(tx, topic);
  return true;
}
