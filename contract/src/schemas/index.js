export * from "./accounts.js";
export * from "./common.js";
export * from "./entities.js";
export * from "./feed.js";
export * from "./forums.js";
export * from "./media.js";
export * from "./news.js";
export * from "./topics.js";
