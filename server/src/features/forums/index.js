import { forumType } from "./forums.js";
import { routes } from "./routes.js";

export const forums = { routes, itemTypes: [forumType] };

export { countTopic, createEntityForum, loadForum } from "./forums.js";
