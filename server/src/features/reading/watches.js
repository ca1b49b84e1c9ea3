export async function setWatchLevel(tx, viewer, topicId, level) {
  await tx.items.card(tx, { type: "topic", id: topicId }, viewer);
  const watch = { topicId, userId: viewer.id };
  const change =
    level === "normal"
      ? tx.db.deleteFrom("topicWatches").where((row) => row.and(watch))
      : tx.db
          .insertInto("topicWatches")
          .values({ ...watch, level })
          .onConflict((conflict) => conflict.columns(["topicId", "userId"]).doUpdateSet({ level }));
  await change.execute();
}

export async function loadWatchLevel(site, viewer, topicId) {
  if (!viewer) return "normal";
  const watch = await site.db
    .selectFrom("topicWatches")
    .select("level")
    .where((row) => row.and({ topicId, userId: viewer.id }))
    .executeTakeFirst();
  return watch?.level ?? "normal";
}

/** The ids of the members who watch a topic, and of those who have muted it. */
export async function loadWatchers(site, topicId) {
  const watches = await site.db
    .selectFrom("topicWatches")
    .select(["userId", "level"])
    .where("topicId", "=", topicId)
    .execute();
  const idsAt = (wanted) =>
    watches.filter(({ level }) => level === wanted).map(({ userId }) => userId);
  return { watchingIds: idsAt("watching"), mutedIds: idsAt("muted") };
}
