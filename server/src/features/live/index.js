import { hubOf } from "./hub.js";
import { routes } from "./routes.js";

export const live = {
  routes,
  sweeps: [{ schedule: "*/30 * * * * *", run: (site) => hubOf(site).beat() }],
};
