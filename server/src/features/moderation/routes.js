import { schemas } from "#contract";
import { switchRoutes } from "#platform/http/routes.js";
import { moderate } from "./actions.js";

const stateRoutes = (itemPath, state, declaration) =>
  switchRoutes({
    ...declaration,
    path: `${itemPath}/${state}`,
    access: "moderator",
    params: schemas.idParams,
    set: (tx, { viewer, params, body }, isOn) =>
      moderate(tx, viewer, {
        state,
        id: params.id,
        isOn,
        reason: isOn && declaration.body ? body.reason : null,
      }),
  });

export const routes = [
  ...stateRoutes("/posts/:id", "hidden", {
    summaries: ["Hide a post", "Restore a post"],
    body: schemas.reasonInput,
  }),
  ...stateRoutes("/topics/:id", "locked", { summaries: ["Lock a topic", "Unlock a topic"] }),
  ...stateRoutes("/topics/:id", "pinned", { summaries: ["Pin a topic", "Unpin a topic"] }),
];
