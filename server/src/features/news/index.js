import { articleType } from "./articles.js";
import { routes } from "./routes.js";

export const news = { routes, itemTypes: [articleType] };

export { createArticle } from "./publishing.js";
