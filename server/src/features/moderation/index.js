import { routes } from "./routes.js";

export const moderation = { routes };

export { moderate } from "./actions.js";
