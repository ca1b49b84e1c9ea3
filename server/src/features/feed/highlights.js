import { LIST_PAGE_SIZE } from "#contract";
import { withoutBlocked } from "#platform/items.js";

/**
 * Home for a guest: the best of each item type that declares `highlights: { filters, list(site) }`,
 * taken in turns. Their lists are cached, each by its owner.
 */
export async function loadHighlights(site, viewer, { filter }) {
  const sources = site.items.all.filter(
    ({ highlights }) => highlights && (!filter || highlights.filters.includes(filter)),
  );
  const lists = await Promise.all(sources.map(({ highlights }) => highlights.list(site)));
  const rounds = Array.from({ length: LIST_PAGE_SIZE }, (_, place) =>
    lists.flatMap((list) => list[place] ?? []),
  );
  return {
    items: withoutBlocked(viewer, rounds.flat()).slice(0, LIST_PAGE_SIZE),
    nextCursor: null,
  };
}
