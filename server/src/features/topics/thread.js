import { sql } from "kysely";
import { pageOfPosition, paths, POSTS_PER_PAGE } from "#contract";
import { authorColumns, MEMBERS_TAG, toAuthor } from "#features/members";
import { isAnyOf } from "#platform/database/sql.js";
import { found } from "#platform/errors.js";
import { topicTag } from "./cacheTags.js";

const REMOVED = {
  authorId: null,
  author: null,
  body: "",
  quotePostId: null,
  quote: null,
  likeCount: 0,
};

// A quote is resolved on read, so that it loses its words when its source does.
const quoteColumn = sql`(
  select json_build_array(quoted.hidden, coalesce(display_name, username), quoted.excerpt)
  from posts quoted join users on users.id = quoted.author_id
  where quoted.id = posts.quote_post_id)`.as("quote");

function toQuote(columns) {
  if (!columns) return null;
  const [hidden, authorName, excerpt] = columns;
  return hidden ? { hidden, authorName: null, excerpt: "" } : { hidden, authorName, excerpt };
}

const selectPosts = (site) =>
  site.db
    .selectFrom("posts")
    .innerJoin("users as writer", "writer.id", "posts.authorId")
    .select([
      "posts.id",
      "topicId",
      "position",
      "hidden",
      "authorId",
      "body",
      "quotePostId",
      "likeCount",
    ])
    .select(["posts.createdAt", authorColumns("writer"), quoteColumn]);

const toPost = (row) => ({
  type: "post",
  ...row,
  ...(row.hidden ? REMOVED : { author: toAuthor(row.author), quote: toQuote(row.quote) }),
});

export const loadPost = async (site, id) =>
  toPost(found(await selectPosts(site).where("posts.id", "=", id).executeTakeFirst(), "post"));

function loadPage(site, topicId, page) {
  const tag = topicTag(topicId);
  return site.cached({ key: `${tag}:page:${page}`, tags: [tag, MEMBERS_TAG] }, async () => {
    const topic = await site.db
      .selectFrom("topics")
      .select("lastPosition")
      .where("id", "=", topicId)
      .executeTakeFirst();
    const pageCount = pageOfPosition(found(topic, "topic").lastPosition);
    const last = Math.min(page * POSTS_PER_PAGE, topic.lastPosition);
    const rows = await selectPosts(site)
      .where(
        sql`topic_id = ${topicId} and position between ${(page - 1) * POSTS_PER_PAGE + 1} and ${last}`,
      )
      .orderBy("position")
      .execute();
    return { items: rows.map(toPost), page, pageCount };
  });
}

async function findPageOfPost(site, topicId, postId) {
  const post = await site.db
    .selectFrom("posts")
    .select("position")
    .where((row) => row.and({ id: postId, topicId }))
    .executeTakeFirst();
  return pageOfPosition(found(post, "post").position);
}

/** One page of a thread: the one that holds `post` when that is given. */
export const loadThreadPage = async (site, topicId, { page = 1, post }) =>
  loadPage(site, topicId, post ? await findPageOfPost(site, topicId, post) : page);

export const postType = {
  type: "post",
  async loadCards(site, ids) {
    const rows = await site.db
      .selectFrom("posts")
      .innerJoin("topics", "topics.id", "posts.topicId")
      .select(["posts.id", "topicId", "forumId", "title", "excerpt", "position"])
      .where(isAnyOf("posts.id", ids))
      .where("hidden", "=", false)
      .execute();
    return rows.map((row) => ({
      type: "post",
      ...row,
      targetPath: paths.post(row.topicId, row.id),
    }));
  },
};
