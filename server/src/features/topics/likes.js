import { sql } from "kysely";
import { keepExisting, plus } from "#platform/database/sql.js";
import { dropTopic, topicTag } from "./cacheTags.js";

export async function setLiked(tx, viewer, postId, isLiked) {
  const post = await tx.items.card(tx, { type: "post", id: postId }, viewer);

  const like = { userId: viewer.id, postId };
  const change = isLiked
    ? tx.db.insertInto("postLikes").values(like).onConflict(keepExisting)
    : tx.db.deleteFrom("postLikes").where((row) => row.and(like));
  if (!(await change.returning("postId").executeTakeFirst())) return;

  await tx.db
    .updateTable("posts")
    .set({ likeCount: plus("likeCount", isLiked ? 1 : -1) })
    .where("id", "=", postId)
    .execute();

  // A topic's card shows the likes of its opening post.
  if (post.position === 1) dropTopic(tx, { id: post.topicId, forumId: post.forumId });
  else tx.drop(topicTag(post.topicId));
}

export const likedMark = {
  name: "liked",
  unset: false,
  appliesTo: ({ type }) => type === "post",
  select: (viewer, ids) => sql`
    select post_id as id, true as value from post_likes where user_id = ${viewer.id} and post_id = any(${ids})`,
};
