import { memberType } from "./memberCards.js";
import { routes } from "./routes.js";

export const members = { routes, itemTypes: [memberType] };

export { authorColumns, MEMBERS_TAG, toAuthor } from "./authors.js";
export { findByUsernames, suggestMembers } from "./lookup.js";
