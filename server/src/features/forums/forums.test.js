import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import pg from "pg";
import { communityOf, idsOf, outcomeOf, readToEnd } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";

const { site, app, stop } = await startTestSite();
after(stop);
const { guest, person, entity, topic } = communityOf({ site, app });

const search = (path, q, client = guest) => client.get(`${path}?${new URLSearchParams({ q })}`);

test("each entity gets a forum that leads back to it", async () => {
  const forumTypes = { show: "show", celebrity: "actor", channel: "channel", movie: "movie" };
  for (const [type, forumType] of Object.entries(forumTypes)) {
    const { forumId, name, targetPath } = await entity({ type });
    const forum = (await guest.get(`/forums/${forumId}`)).body;
    assert.deepEqual([forum.type, forum.name, forum.entityPath], [forumType, name, targetPath]);
  }
  for (const path of ["/entities/999", "/forums/999", "/forums/999/topics"]) {
    assert.equal(await outcomeOf(guest.get(path)), "404 not_found");
  }
});

test("a release date passes through no time zone", async () => {
  const { id } = await entity({ type: "movie", releaseDate: "2027-01-26" });
  assert.equal((await guest.get(`/entities/${id}`)).body.releaseDate, "2027-01-26");
});

test("the directory finds the starts of words in names and aliases, in any script", async () => {
  const name = "Rani's Café Junction";
  await entity({ name, aliases: ["रानी का कैफ़े", "라니 카페"] });
  await entity({ name: "!!!" });
  for (const path of ["/forums", "/entities"]) {
    const namesFor = async (q) => (await search(path, q)).body.items.map((item) => item.name);
    for (const q of ["junc CAFE", "ranis", "raniscafe", "रानी", "카페"])
      assert.deepEqual(await namesFor(q), [name], q);
    for (const q of ["unction", "cafe dehleez", "%", "' | !:*\\"])
      assert.deepEqual(await namesFor(q), [], q);
  }
});

test("the directory pages one type, the busiest first", async () => {
  const before = idsOf(await readToEnd(guest, "/forums?type=channel"));
  const ids = [];
  for (let count = 0; count < 22; count += 1)
    ids.unshift((await entity({ type: "channel" })).forumId);
  const busiest = ids.pop();
  await topic({ forumId: busiest });
  assert.deepEqual(idsOf(await readToEnd(guest, "/forums?type=channel")), [
    busiest,
    ...ids,
    ...before,
  ]);
});

test("any search is answered, from a fixed few SQL statements", async (t) => {
  const member = await person();
  await member.get("/me");
  const { mock } = t.mock.method(pg.Client.prototype, "query");
  const words = fc.array(
    fc.oneof(fc.constantFrom("dil", "ki", "1"), fc.string({ unit: "binary", maxLength: 5 })),
    { maxLength: 20 },
  );
  await fc.assert(
    fc.asyncProperty(words, async (query) => {
      assert.equal(await outcomeOf(search("/forums", query.join(" "), member)), "200");
    }),
    { seed: 26, numRuns: 100 },
  );
  const statements = new Set(
    mock.calls.map(({ arguments: [statement] }) => statement.text ?? statement),
  );
  assert.ok(statements.size > 0 && statements.size <= 5, `${statements.size} statements`);
});
