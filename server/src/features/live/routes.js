import { invalid } from "#platform/errors.js";
import { socketToken } from "#platform/http/routes.js";
import { hubOf } from "./hub.js";

export const routes = [
  {
    route: "GET /ws",
    summary: "The WebSocket for live events. A member's token comes as ?token=",
    access: "anyone",
    connect: (site, socket, request) =>
      hubOf(site).accept(socket, {
        viewer: request.viewer,
        token: socketToken(request),
        address: request.ip,
        wire: request.socket,
      }),
    handle() {
      throw invalid("Connect to this address with a WebSocket.");
    },
  },
];
