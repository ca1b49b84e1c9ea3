import { sql } from "kysely";
import { paths } from "#contract";
import { isAnyOf } from "#platform/database/sql.js";
import { KEY, pageBy } from "#platform/paging.js";

const RECENT_POSTS = 100;

const selectPostCards = (site) =>
  site.db
    .selectFrom("posts")
    .innerJoin("topics", "topics.id", "posts.topicId")
    .select([
      "posts.id",
      "topicId",
      "forumId",
      "posts.authorId",
      "title",
      "excerpt",
      "spoiler",
      "position",
      "posts.createdAt",
    ])
    .where(sql`not posts.hidden and not topics.hidden`);

const toPostCard = ({ spoiler, ...row }) => ({
  type: "post",
  ...row,
  excerpt: spoiler ? "" : row.excerpt,
  targetPath: paths.post(row.topicId, row.id),
});

export const loadPostCards = async (site, ids) =>
  (await selectPostCards(site).where(isAnyOf("posts.id", ids)).execute()).map(toPostCard);

export async function listRepliesBy(site, authorId, cursor) {
  const { rows, nextCursor } = await pageBy({ "posts.id": KEY.id }, cursor).read(
    selectPostCards(site)
      .where("posts.authorId", "=", authorId)
      .where(sql`position > 1`),
  );
  return { items: rows.map(toPostCard), nextCursor };
}

/** Who has written in a topic lately, the most recent first. */
export async function findRecentPosters(site, topicId) {
  const posts = await selectPostCards(site)
    .where("topicId", "=", topicId)
    .orderBy("position", "desc")
    .limit(sql.lit(RECENT_POSTS))
    .execute();
  return [...new Set(posts.map(({ authorId }) => authorId))];
}
