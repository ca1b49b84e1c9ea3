import { schemas } from "#contract";
import { markList } from "#platform/marks.js";
import { loadFeed } from "./feed.js";
import { loadHighlights } from "./highlights.js";

export const routes = [
  {
    route: "GET /feed",
    summary:
      "What is new in all that the member follows. A page may be short; only a null cursor ends it",
    access: "account",
    query: schemas.feedQuery,
    answer: schemas.listOf(schemas.card),
    handle: async (site, { viewer, query }) =>
      markList(site, viewer, await loadFeed(site, viewer, query)),
  },
  {
    route: "GET /highlights",
    summary: "The latest news and the busiest topics",
    access: "anyone",
    query: schemas.feedQuery.pick({ filter: true }),
    answer: schemas.listOf(schemas.card),
    handle: async (site, { viewer, query }) =>
      markList(site, viewer, await loadHighlights(site, viewer, query)),
  },
];
