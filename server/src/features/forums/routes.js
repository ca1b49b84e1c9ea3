import { schemas } from "#contract";
import { markItem, markList } from "#platform/marks.js";
import { listFollowedForums, listForums, loadForum } from "./forums.js";

export const routes = [
  {
    route: "GET /forums",
    summary: "The forum directory, those with the most topics first",
    access: "anyone",
    query: schemas.forumsQuery,
    answer: schemas.listOf(schemas.forum),
    handle: async (site, { viewer, query }) =>
      markList(site, viewer, await listForums(site, query)),
  },
  {
    route: "GET /me/forums",
    summary: "The forums that the member follows, the most recently active first",
    access: "account",
    query: schemas.cursorQuery,
    answer: schemas.listOf(schemas.forum),
    handle: async (site, { viewer, query }) =>
      markList(site, viewer, await listFollowedForums(site, viewer, query.cursor)),
  },
  {
    route: "GET /forums/:id",
    summary: "One forum",
    access: "anyone",
    params: schemas.idParams,
    answer: schemas.forum,
    handle: async (site, { viewer, params }) =>
      markItem(site, viewer, await loadForum(site, params.id)),
  },
];
