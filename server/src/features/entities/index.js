import { entityTypes } from "./entities.js";
import { routes } from "./routes.js";

export const entities = { routes, itemTypes: entityTypes };

export { createEntity, loadEntities } from "./entities.js";
