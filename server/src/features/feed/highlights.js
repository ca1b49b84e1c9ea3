import { LIST_PAGE_SIZE } from "#contract";

/**
 * Home for a guest: the best of each item type that declares `highlights: { filters, list(site) }`,
 * taken in turns. Their lists are cached, each by its owner.
 */
export async function loadHighlights(site, { filter }) {
  const sources = site.items.all.filter(
    ({ highlights }) => highlights && (!filter || highlights.filters.includes(filter)),
  );
  const lists = await Promise.all(sources.map(({ highlights }) => highlights.list(site)));
  const rounds = Array.from({ length: LIST_PAGE_SIZE }, (_, place) =>
    lists.flatMap((list) => list[place] ?? []),
  );
  return { items: rounds.flat().slice(0, LIST_PAGE_SIZE), nextCursor: null };
}
