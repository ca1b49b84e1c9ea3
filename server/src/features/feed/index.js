import { routes } from "./routes.js";

export const feed = { routes };

export { recordActivity } from "./activity.js";
