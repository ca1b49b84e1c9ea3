import { schemas } from "#contract";
import { switchRoutes } from "#platform/http/routes.js";
import { listBlocked, setBlocked } from "./blocks.js";

// A suspended member can still be harassed, so these need only an account.
export const routes = [
  {
    route: "GET /blocks",
    summary: "The members whom the user has blocked",
    access: "account",
    query: schemas.cursorQuery,
    answer: schemas.listOf(schemas.memberCard),
    handle: (site, { viewer, query }) => listBlocked(site, viewer, query.cursor),
  },
  ...switchRoutes({
    path: "/blocks/:id",
    summaries: ["Block a member", "Unblock a member"],
    access: "account",
    params: schemas.idParams,
    set: (tx, { viewer, params }, isOn) => setBlocked(tx, viewer, params.id, isOn),
  }),
];
