import { sql } from "kysely";
import { mediaPath, paths } from "#contract";
import { isAnyOf, plus } from "#platform/database/sql.js";
import { found } from "#platform/errors.js";
import { KEY, pageBy } from "#platform/paging.js";
import { matchesWords, wordIndex } from "#platform/words.js";

const BUSIEST_FIRST = { topicCount: KEY.count, id: KEY.id };

const LATEST_FIRST = { activeAt: KEY.moment, id: KEY.id };

const selectForums = (site) =>
  site.db
    .selectFrom("forums")
    .select(["id", "entityId", "type", "name", "imageId", "topicCount", "followerCount"]);

const toForum = ({ imageId, ...row }) => ({
  ...row,
  itemType: "forum",
  title: row.name,
  excerpt: "",
  targetPath: paths.forum(row.id),
  forumType: row.type,
  imageUrl: imageId && mediaPath(imageId, "thumb"),
  entityPath:
    row.entityId && paths.entity(row.type === "actor" ? "celebrity" : row.type, row.entityId),
});

export const forumType = {
  type: "forum",
  follow: { target: "forum", table: "forums" },
  async loadCards(site, ids) {
    const rows = await selectForums(site).where(isAnyOf("id", ids)).execute();
    return rows.map((row) => ({ ...toForum(row), type: "forum" }));
  },
};

export const loadForum = async (site, id) =>
  toForum(found(await selectForums(site).where("id", "=", id).executeTakeFirst(), "forum"));

export async function listForums(site, { type, q, cursor }) {
  const { rows, nextCursor } = await pageBy(BUSIEST_FIRST, cursor).read(
    selectForums(site)
      .$if(Boolean(type), (query) => query.where("type", "=", type))
      .$if(Boolean(q), (query) => query.where(matchesWords("words", q))),
  );
  return { items: rows.map(toForum), nextCursor };
}

/** The forums that a member follows, the most recently active first. */
export async function listFollowedForums(site, viewer, cursor) {
  const activeAt = sql`coalesce(
    (select max(at) from activity where source_type = 'forum' and source_id = forums.id), forums.created_at)`;
  const followed = selectForums(site)
    .select(activeAt.as("activeAt"))
    .where(
      sql`id in (select target_id from follows where user_id = ${viewer.id} and target_type = 'forum')`,
    );

  const { rows, nextCursor } = await pageBy(LATEST_FIRST, cursor).read(
    site.db.selectFrom(followed.as("followed")).selectAll(),
  );
  return { items: rows.map(({ activeAt: _sortKey, ...row }) => toForum(row)), nextCursor };
}

export async function createEntityForum(tx, { id, type, name, aliases, imageId }) {
  await tx.db
    .insertInto("forums")
    .values({
      entityId: id,
      type: type === "celebrity" ? "actor" : type,
      name,
      words: wordIndex([name, ...aliases]),
      imageId,
      createdAt: tx.clock.now(),
    })
    .execute();
}

/** Counts a topic in (1) or out (-1), or answers 404 when there is no such forum. */
export async function countTopic(tx, forumId, change) {
  const forum = await tx.db
    .updateTable("forums")
    .set({ topicCount: plus("topicCount", change) })
    .where("id", "=", forumId)
    .returning("id")
    .executeTakeFirst();
  found(forum, "forum");
}
