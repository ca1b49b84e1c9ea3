import { schemas } from "#contract";
import { markForumRead, markRead } from "./positions.js";
import { setWatchLevel } from "./watches.js";

// These are part of reading, which a suspended member may still do.
const reader = { access: "account", params: schemas.idParams };

export const routes = [
  {
    route: "PUT /topics/:id/read",
    summary: "Note how far the member has read",
    ...reader,
    body: schemas.readInput,
    handle: (site, { viewer, params, body }) => markRead(site, viewer.id, params.id, body.position),
  },
  {
    route: "PUT /forums/:id/read",
    summary: "Mark all of a forum's topics read",
    ...reader,
    handle: (site, { viewer, params }) => site.write((tx) => markForumRead(tx, viewer, params.id)),
  },
  {
    route: "PUT /topics/:id/watch",
    summary: "Watch or mute a topic, or neither",
    ...reader,
    body: schemas.watchInput,
    handle: (site, { viewer, params, body }) =>
      site.write((tx) => setWatchLevel(tx, viewer, params.id, body.level)),
  },
];
