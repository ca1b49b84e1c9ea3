import { schemas } from "#contract";
import { createOnce } from "#platform/createOnce.js";
import { markItem, markList } from "#platform/marks.js";
import { listArticles, loadArticle } from "./articles.js";
import { createArticle } from "./publishing.js";

export const routes = [
  {
    route: "POST /articles",
    summary: "Write an article",
    access: "editor",
    body: schemas.articleInput,
    status: 201,
    answer: schemas.article,
    async handle(site, request) {
      const id = await createOnce(site, request, (tx) =>
        createArticle(tx, request.viewer, request.body),
      );
      return loadArticle(site, id, request.viewer);
    },
  },
  {
    route: "GET /articles",
    summary: "Published articles, the newest first",
    access: "anyone",
    query: schemas.articlesQuery,
    answer: schemas.listOf(schemas.articleCard),
    handle: async (site, { viewer, query }) =>
      markList(site, viewer, await listArticles(site, query)),
  },
  {
    route: "GET /articles/:id",
    summary: "One article",
    access: "anyone",
    params: schemas.idParams,
    answer: schemas.article,
    handle: async (site, { viewer, params }) =>
      markItem(site, viewer, await loadArticle(site, params.id, viewer)),
  },
];
