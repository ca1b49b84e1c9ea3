import { schemas } from "#contract";
import { createOnce } from "#platform/createOnce.js";
import { markItem, markList } from "#platform/marks.js";
import { createEntity, listEntities, loadEntity } from "./entities.js";

export const routes = [
  {
    route: "POST /entities",
    summary: "Add a show, celebrity, channel or movie, with its forum",
    access: "editor",
    body: schemas.entityInput,
    status: 201,
    answer: schemas.entity,
    async handle(site, request) {
      const id = await createOnce(site, request, (tx) =>
        createEntity(tx, request.viewer, request.body),
      );
      return loadEntity(site, id);
    },
  },
  {
    route: "GET /entities",
    summary: "Shows, celebrities, channels and movies, the newest first",
    access: "anyone",
    query: schemas.entitiesQuery,
    answer: schemas.listOf(schemas.entity),
    handle: async (site, { viewer, query }) =>
      markList(site, viewer, await listEntities(site, query)),
  },
  {
    route: "GET /entities/:id",
    summary: "One show, celebrity, channel or movie",
    access: "anyone",
    params: schemas.idParams,
    answer: schemas.entity,
    handle: async (site, { viewer, params }) =>
      markItem(site, viewer, await loadEntity(site, params.id)),
  },
];
