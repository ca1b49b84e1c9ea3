import assert from "node:assert/strict";
import { after, test } from "node:test";
import { communityOf, idsOf, outcomeOf, readToEnd } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";

const { site, app, stop } = await startTestSite();
after(stop);
const { guest, person, entity, article, picture } = communityOf({ site, app });
const editor = await person({ role: "editor" });

test("an article keeps its cover, cleaned body and tags in order", async () => {
  const [show, star, cover] = [
    await entity(),
    await entity({ type: "celebrity" }),
    await picture(editor),
  ];
  const { id } = await article({
    body: `<h2>Cast</h2><script>x()</script><p>${"word ".repeat(300)}</p>`,
    coverId: cover.id,
    entityIds: [star.id, show.id, star.id],
  });
  const { body } = await guest.get(`/articles/${id}`);
  assert.match(body.body, /^<h2>Cast<\/h2><p>word/);
  assert.deepEqual(body.picture, { url: cover.url, width: 40, height: 30 });
  assert.deepEqual(
    body.entities.map(({ targetPath }) => targetPath),
    [`/celebrity/${star.id}`, `/show/${show.id}`],
  );
  assert.equal(body.readingMinutes, 2);
  assert.deepEqual(idsOf((await guest.get(`/articles?entityId=${star.id}`)).body), [id]);
});

test("a draft exists only for editors, and is in no list", async () => {
  const show = await entity();
  const { id } = await article({ title: "Embargoed", status: "draft", entityIds: [show.id] });
  assert.equal(await outcomeOf(editor.get(`/articles/${id}`)), "200");
  for (const client of [guest, await person(), await person({ role: "moderator" })]) {
    assert.equal(await outcomeOf(client.get(`/articles/${id}`)), "404 not_found");
  }
  for (const path of ["/articles", `/articles?entityId=${show.id}`, "/highlights"]) {
    assert.doesNotMatch(JSON.stringify((await editor.get(path)).body), /Embargoed/);
  }
  assert.deepEqual(await site.items.cards(site, [{ type: "article", id }], null), []);
});

test("a category lists new articles at once, and pages through those of one instant", async () => {
  const path = "/articles?category=kdrama";
  assert.deepEqual((await guest.get(path)).body.items, []);
  site.clock.stopAt(site.clock.now());
  const ids = [];
  for (let count = 0; count < 23; count += 1)
    ids.unshift((await article({ category: "kdrama" })).id);
  assert.deepEqual(idsOf(await readToEnd(guest, path)), ids);
});

test("an unknown tag or a member's picture is refused, and nothing is published", async () => {
  const { id: coverId } = await picture(await person());
  await assert.rejects(article({ category: "webseries", entityIds: ["99999"] }), /400.*entityIds/);
  await assert.rejects(article({ category: "webseries", coverId }), /400.*coverId/);
  assert.deepEqual((await guest.get("/articles?category=webseries")).body.items, []);
});
