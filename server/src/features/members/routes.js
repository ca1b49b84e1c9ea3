import { schemas } from "#contract";
import { markItem } from "#platform/marks.js";

export const routes = [
  {
    route: "GET /members/:id",
    summary: "A member's public profile",
    access: "anyone",
    params: schemas.idParams,
    answer: schemas.memberCard,
    handle: async (site, { viewer, params }) =>
      markItem(
        site,
        viewer,
        await site.items.card(site, { type: "member", id: params.id }, viewer),
      ),
  },
];
