import { schemas } from "#contract";
import { createEntity, loadEntities } from "#features/entities";
import { DAY } from "#platform/clock.js";
import { ENTITIES } from "../content/entities.js";
import { SIGN_INS } from "../content/members.js";
import { FOUNDING } from "./ages.js";
import { uploadArt } from "./bodies.js";

const dateIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

async function toInput(tx, editor, { art, releaseInDays, ...fields }) {
  const frame = fields.type === "movie" ? "poster" : "square";
  const image = await uploadArt(tx, editor, art, { frame, seed: fields.name });
  return schemas.entityInput.parse({
    ...fields,
    imageId: image.id,
    releaseDate: releaseInDays && dateIn(releaseInDays),
  });
}

async function addEntities(tx, world) {
  const editor = world.members.get(SIGN_INS.editor);
  const inputs = await Promise.all(ENTITIES.map((entity) => toInput(tx, editor, entity)));
  // Lists show the newest first, so the head of the file goes in last.
  for (const input of inputs.reverse()) {
    const [entity] = await loadEntities(tx, [await createEntity(tx, editor, input)]);
    world.entities.set(entity.name, entity);
  }
}

export const entitySteps = (world) => [
  { minutesAgo: FOUNDING, run: (tx) => addEntities(tx, world) },
];
