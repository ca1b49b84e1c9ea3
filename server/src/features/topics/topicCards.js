import { sql } from "kysely";
import { paths } from "#contract";
import { pictureColumn, toPicture } from "#features/media";
import { authorColumns, toAuthor } from "#features/members";
import { loadWatchLevel } from "#features/reading";
import { isAnyOf } from "#platform/database/sql.js";
import { loadPoll } from "./polls.js";

// The opening post is joined on read, so that once it is removed no card can show its words.
export const selectTopicCards = (site) =>
  site.db
    .selectFrom("topics")
    .innerJoin("forums", "forums.id", "topics.forumId")
    .innerJoin("users as starter", "starter.id", "topics.authorId")
    .innerJoin("users as latest", "latest.id", "topics.lastPosterId")
    .leftJoin("posts", (join) =>
      join.on(sql`posts.topic_id = topics.id and posts.position = 1 and not posts.hidden`),
    )
    .leftJoin("polls", "polls.topicId", "topics.id")
    .select([
      "topics.id",
      "forumId",
      "topics.authorId",
      "title",
      "pinned",
      "locked",
      "spoiler",
      "slowSeconds",
    ])
    .select([
      "postCount",
      "lastPostAt",
      "topics.createdAt",
      "forums.name as forumName",
      "polls.id as pollId",
    ])
    .select(["excerpt", "likeCount", pictureColumn("posts.pictureId")])
    .select([authorColumns("starter"), authorColumns("latest", "lastPoster")])
    .where(sql`not topics.hidden`);

/** A topic that is flagged as a spoiler previews nothing but its title. */
export const toTopicCard = (row) => ({
  type: "topic",
  ...row,
  targetPath: paths.topic(row.id),
  excerpt: (!row.spoiler && row.excerpt) || "",
  likeCount: row.likeCount ?? 0,
  picture: row.spoiler ? null : toPicture(row.picture),
  author: toAuthor(row.author),
  lastPoster: toAuthor(row.lastPoster),
});

export const loadTopicCards = async (site, ids) =>
  (await selectTopicCards(site).where(isAnyOf("topics.id", ids)).execute()).map(toTopicCard);

export async function loadTopic(site, id, viewer) {
  const card = await site.items.card(site, { type: "topic", id }, viewer);
  return {
    ...card,
    poll: card.pollId && (await loadPoll(site, card.pollId, viewer)),
    watchLevel: await loadWatchLevel(site, viewer, id),
  };
}
