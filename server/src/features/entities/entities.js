import { ENTITY_TYPES, mediaPath, paths } from "#contract";
import { createEntityForum } from "#features/forums";
import { loadUsableUploads, recordUses } from "#features/media";
import { isAnyOf } from "#platform/database/sql.js";
import { found } from "#platform/errors.js";
import { KEY, pageBy } from "#platform/paging.js";
import { matchesWords, wordIndex } from "#platform/words.js";

const NEWEST_FIRST = { "entities.id": KEY.id };

const selectEntities = (site) =>
  site.db
    .selectFrom("entities")
    .innerJoin("forums", "forums.entityId", "entities.id")
    .select(["entities.id", "entities.type", "entities.name", "aliases", "entities.imageId"])
    .select(["releaseDate", "entities.followerCount", "forums.id as forumId"]);

const toEntity = ({ imageId, ...row }) => ({
  ...row,
  title: row.name,
  excerpt: "",
  targetPath: paths.entity(row.type, row.id),
  imageUrl: imageId && mediaPath(imageId, "card"),
});

/** The entities with these ids, in their order. */
export async function loadEntities(site, ids) {
  const rows = await selectEntities(site).where(isAnyOf("entities.id", ids)).execute();
  return rows.map(toEntity).sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

export const loadEntity = async (site, id) => found((await loadEntities(site, [id]))[0], "page");

export const entityTypes = ENTITY_TYPES.map((type) => ({
  type,
  follow: { target: "entity", table: "entities" },
  loadCards: async (site, ids) =>
    (await loadEntities(site, ids)).filter((entity) => entity.type === type),
}));

export async function listEntities(site, { type, q, cursor }) {
  const { rows, nextCursor } = await pageBy(NEWEST_FIRST, cursor).read(
    selectEntities(site)
      .$if(Boolean(type), (query) => query.where("entities.type", "=", type))
      .$if(Boolean(q), (query) => query.where(matchesWords("entities.words", q))),
  );
  return { items: rows.map(toEntity), nextCursor };
}

/** Adds a show, celebrity, channel or movie, with its forum. Returns its id. */
export async function createEntity(tx, editor, { type, name, aliases, releaseDate, imageId }) {
  const mediaIds = imageId ? [imageId] : [];
  await loadUsableUploads(tx, editor, mediaIds, { field: "imageId" });

  const words = wordIndex([name, ...aliases]);
  const { id } = await tx.db
    .insertInto("entities")
    .values({ type, name, aliases, words, imageId, releaseDate, createdAt: tx.clock.now() })
    .returning("id")
    .executeTakeFirst();
  await recordUses(tx, { type, id }, mediaIds);
  await createEntityForum(tx, { id, type, name, aliases, imageId });
  return id;
}
