import { forumType } from "./forums.js";
import { routes } from "./routes.js";

export const forums = { routes, itemTypes: [forumType] };

export { countNewTopic, createEntityForum, loadForum } from "./forums.js";
