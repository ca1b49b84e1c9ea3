import { schemas } from "#contract";
import { bearerToken } from "#platform/http/routes.js";
import { countUnread, listNotifications, markNotificationsRead } from "./inbox.js";
import { registerDevice } from "./push.js";

export const routes = [
  {
    route: "GET /notifications",
    summary: "The member's notifications, the newest first",
    access: "account",
    query: schemas.cursorQuery,
    answer: schemas.listOf(schemas.notification),
    handle: (site, { viewer, query }) => listNotifications(site, viewer, query.cursor),
  },
  {
    route: "GET /notifications/unread",
    summary: "How many are unread",
    access: "account",
    answer: schemas.unreadNotifications,
    handle: async (site, { viewer }) => ({ count: await countUnread(site, viewer) }),
  },
  {
    route: "PUT /notifications/read",
    summary: "Mark all up to one of them read",
    access: "account",
    body: schemas.readAllInput,
    handle: (site, { viewer, body }) =>
      site.write((tx) => markNotificationsRead(tx, viewer, "<=", body.upToId)),
  },
  {
    route: "PUT /notifications/:id/read",
    summary: "Mark one read",
    access: "account",
    params: schemas.idParams,
    handle: (site, { viewer, params }) =>
      site.write((tx) => markNotificationsRead(tx, viewer, "=", params.id)),
  },
  {
    route: "PUT /me/device",
    summary: "Give the push token of the phone that holds this sign-in",
    access: "account",
    body: schemas.deviceInput,
    answer: schemas.device,
    handle: (site, request) =>
      site.write((tx) => registerDevice(tx, request.viewer, bearerToken(request), request.body)),
  },
];
