import { sql } from "kysely";
import { paths } from "#contract";
import { loadForum } from "#features/forums";
import { pictureColumn, toPicture } from "#features/media";
import { authorColumns, MEMBERS_TAG, toAuthor } from "#features/members";
import { isAnyOf } from "#platform/database/sql.js";
import { KEY, pageBy } from "#platform/paging.js";
import { BUSIEST_TAG, topicListTag } from "./cacheTags.js";
import { loadPoll } from "./polls.js";

const PINNED_THEN_LATEST = { pinned: KEY.flag, lastPostAt: KEY.moment, "topics.id": KEY.id };
const BUSIEST_FIRST = { heat: KEY.score, "topics.id": KEY.id };

// The opening post is joined on read, so that once it is removed no card can show its words.
const selectCards = (site) =>
  site.db
    .selectFrom("topics")
    .innerJoin("forums", "forums.id", "topics.forumId")
    .innerJoin("users as starter", "starter.id", "topics.authorId")
    .innerJoin("users as latest", "latest.id", "topics.lastPosterId")
    .leftJoin("posts", (join) =>
      join.on(sql`posts.topic_id = topics.id and posts.position = 1 and not posts.hidden`),
    )
    .leftJoin("polls", "polls.topicId", "topics.id")
    .select(["topics.id", "forumId", "topics.authorId", "title", "pinned", "locked", "postCount"])
    .select(["lastPostAt", "topics.createdAt", "forums.name as forumName", "polls.id as pollId"])
    .select(["excerpt", "likeCount", pictureColumn("posts.pictureId")])
    .select([authorColumns("starter"), authorColumns("latest", "lastPoster")]);

const toCard = (row) => ({
  type: "topic",
  ...row,
  targetPath: paths.topic(row.id),
  excerpt: row.excerpt ?? "",
  likeCount: row.likeCount ?? 0,
  picture: toPicture(row.picture),
  author: toAuthor(row.author),
  lastPoster: toAuthor(row.lastPoster),
});

export function listTopics(site, forumId, cursor) {
  const page = pageBy(PINNED_THEN_LATEST, cursor);
  const tag = topicListTag(forumId);

  return site.cached({ key: `${tag}:${cursor}`, tags: [tag, MEMBERS_TAG] }, async () => {
    const { rows, nextCursor } = await page.read(selectCards(site).where("forumId", "=", forumId));
    if (rows.length === 0) await loadForum(site, forumId);
    return { items: rows.map(toCard), nextCursor };
  });
}

const listBusiest = (site) =>
  site.cached({ key: BUSIEST_TAG, tags: [BUSIEST_TAG, MEMBERS_TAG] }, async () => {
    const open = selectCards(site).where(sql`not locked and posts.id is not null`);
    return (await pageBy(BUSIEST_FIRST).narrow(open).execute()).map(toCard);
  });

export const topicType = {
  type: "topic",
  loadCards: async (site, ids) =>
    (await selectCards(site).where(isAnyOf("topics.id", ids)).execute()).map(toCard),
  highlights: { filters: ["forums", "people"], list: listBusiest },
};

export async function loadTopic(site, id, viewer) {
  const card = await site.items.card(site, { type: "topic", id }, viewer);
  return { ...card, poll: card.pollId && (await loadPoll(site, card.pollId, viewer)) };
}
