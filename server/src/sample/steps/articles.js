import { schemas } from "#contract";
import { createArticle } from "#features/news";
import { ARTICLES } from "../content/articles/index.js";
import { SIGN_INS } from "../content/members.js";
import { FOUNDING, minutesIn } from "./ages.js";
import { bodyHtml, uploadArt } from "./bodies.js";

async function prepare(tx, world, { by = SIGN_INS.editor, title, category, cover, tags, body }) {
  const editor = world.members.get(by);
  const [picture, html] = await Promise.all([
    uploadArt(tx, editor, cover, { seed: title }),
    bodyHtml(tx, editor, body),
  ]);
  const input = schemas.articleInput.parse({
    title,
    category,
    body: html,
    coverId: picture.id,
    entityIds: tags.map((name) => world.entities.get(name).id),
    status: "published",
  });
  return { editor, input };
}

export function articleSteps(world) {
  let prepared;
  // Pictures are the slow part, so all are painted and uploaded side by side, ahead of their articles.
  async function prepareAll(tx) {
    prepared = await Promise.all(ARTICLES.map((article) => prepare(tx, world, article)));
  }

  return [
    { minutesAgo: FOUNDING, run: prepareAll },
    ...ARTICLES.map(({ age }, index) => ({
      minutesAgo: minutesIn(age),
      run: (tx) => createArticle(tx, prepared[index].editor, prepared[index].input),
    })),
  ];
}
