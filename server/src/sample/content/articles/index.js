import { BOLLYWOOD } from "./bollywood.js";
import { KDRAMA } from "./kdrama.js";
import { TV } from "./tv.js";
import { WEB_SERIES } from "./webSeries.js";

const inCategory = (category, articles) => articles.map((article) => ({ ...article, category }));

/** An article is { age, title, cover, tags, body } and, unless the signed-in editor wrote it, `by`. */
export const ARTICLES = [
  ...inCategory("tv", TV),
  ...inCategory("bollywood", BOLLYWOOD),
  ...inCategory("kdrama", KDRAMA),
  ...inCategory("webseries", WEB_SERIES),
];
