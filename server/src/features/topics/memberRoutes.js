import { schemas } from "#contract";
import { suggestMembers } from "#features/members";
import { markList } from "#platform/marks.js";
import { findRecentPosters, listRepliesBy } from "./postCards.js";
import { listTopicsBy } from "./topicLists.js";

const listRoute = (name, card, list) => ({
  route: `GET /members/:id/${name}`,
  summary: `A member's ${name}, the newest first`,
  access: "anyone",
  params: schemas.idParams,
  query: schemas.cursorQuery,
  answer: schemas.listOf(card),
  async handle(site, { viewer, params, query }) {
    // A deleted member has no card, and so their posts cannot be gathered up.
    await site.items.card(site, { type: "member", id: params.id }, viewer);
    return markList(site, viewer, await list(site, params.id, query.cursor));
  },
});

export const memberRoutes = [
  listRoute("topics", schemas.topicCard, listTopicsBy),
  listRoute("replies", schemas.postCard, listRepliesBy),
  {
    route: "GET /mentions",
    summary:
      "Members to @mention whose usernames begin with `q`, those who wrote in the topic first",
    access: "member",
    query: schemas.membersQuery,
    answer: schemas.listOf(schemas.memberCard),
    async handle(site, { viewer, query: { q, topicId } }) {
      const likelyIds = topicId ? await findRecentPosters(site, topicId) : [];
      return {
        items: await suggestMembers(site, viewer, { start: q, likelyIds }),
        nextCursor: null,
      };
    },
  },
];
