/** The start of the key of every query that a follow, or a new post or article, makes stale. */
export const FED_BY_FOLLOWS = ["feed"];
