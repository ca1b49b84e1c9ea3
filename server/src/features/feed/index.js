import { routes } from "./routes.js";

export const feed = { routes };

export { moveActivity, recordActivity } from "./activity.js";
