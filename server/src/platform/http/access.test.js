import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startSession, suspendUser } from "#features/accounts";
import { clientOf, communityOf, outcomeOf } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";
import { DAY } from "../clock.js";
import { addRoute } from "./routes.js";
import { routesOf } from "./server.js";

const { site, app, stop } = await startTestSite();
after(stop);
const { person, newcomer } = communityOf({ site, app });

// Each row names those who are turned away, and how.
const ANYONE = {};
const ACCOUNT = { guest: "401 signed_out" };
const MEMBER = { ...ACCOUNT, unnamed: "403 username_required", suspended: "403 suspended" };
const EDITOR = { ...MEMBER, member: "403 forbidden", moderator: "403 forbidden" };
const MODERATOR = { ...MEMBER, member: "403 forbidden", editor: "403 forbidden" };

const EXPECTED = {
  "GET /health": ANYONE,
  "GET /openapi.json": ANYONE,
  "POST /auth/signup": ANYONE,
  "POST /auth/login": ANYONE,
  "POST /auth/logout": ACCOUNT,
  "GET /auth/username": ACCOUNT,
  "POST /auth/username": ACCOUNT,
  "GET /me": ACCOUNT,
  "PATCH /me/settings": ACCOUNT,
  "GET /members/:id": ANYONE,
  "POST /media": MEMBER,
  "GET /media/:id/:variant": ANYONE,
  "POST /entities": EDITOR,
  "GET /entities": ANYONE,
  "GET /entities/:id": ANYONE,
  "GET /forums": ANYONE,
  "GET /forums/:id": ANYONE,
  "GET /forums/:id/topics": ANYONE,
  "POST /forums/:id/topics": MEMBER,
  "GET /topics/:id": ANYONE,
  "GET /topics/:id/posts": ANYONE,
  "POST /topics/:id/posts": MEMBER,
  "POST /polls/:id/votes": MEMBER,
  "PUT /posts/:id/like": MEMBER,
  "DELETE /posts/:id/like": MEMBER,
  "POST /articles": EDITOR,
  "GET /articles": ANYONE,
  "GET /articles/:id": ANYONE,
  "PUT /follows/:targetType/:targetId": MEMBER,
  "DELETE /follows/:targetType/:targetId": MEMBER,
  "GET /feed": ACCOUNT,
  "GET /highlights": ANYONE,
  "GET /members/:id/topics": ANYONE,
  "GET /members/:id/replies": ANYONE,
  "GET /ws": ANYONE,
  "DELETE /me": ACCOUNT,
  "PUT /me/device": ACCOUNT,
  "GET /me/forums": ACCOUNT,
  "PUT /topics/:id/read": ACCOUNT,
  "PUT /forums/:id/read": ACCOUNT,
  "PUT /topics/:id/watch": ACCOUNT,
  "GET /notifications": ACCOUNT,
  "GET /notifications/unread": ACCOUNT,
  "PUT /notifications/read": ACCOUNT,
  "PUT /notifications/:id/read": ACCOUNT,
  "GET /blocks": ACCOUNT,
  "PUT /blocks/:id": ACCOUNT,
  "DELETE /blocks/:id": ACCOUNT,
  "PATCH /me": MEMBER,
  "GET /mentions": MEMBER,
  "PATCH /topics/:id": MEMBER,
  "PATCH /posts/:id": MEMBER,
  "DELETE /posts/:id": MEMBER,
  "POST /reports": MEMBER,
  "PUT /posts/:id/hidden": MODERATOR,
  "DELETE /posts/:id/hidden": MODERATOR,
  "PUT /topics/:id/locked": MODERATOR,
  "DELETE /topics/:id/locked": MODERATOR,
  "PUT /topics/:id/pinned": MODERATOR,
  "DELETE /topics/:id/pinned": MODERATOR,
  "PUT /topics/:id/hidden": MODERATOR,
  "DELETE /topics/:id/hidden": MODERATOR,
  "PUT /topics/:id/forum": MODERATOR,
  "PUT /topics/:id/slow": MODERATOR,
  "PUT /members/:id/suspension": MODERATOR,
  "DELETE /members/:id/suspension": MODERATOR,
  "POST /members/:id/reset": MODERATOR,
  "GET /reports": MODERATOR,
  "GET /reports/:itemType/:itemId": MODERATOR,
  "PUT /reports/:itemType/:itemId": MODERATOR,
  "GET /moderation/posts/:id": MODERATOR,
  "GET /moderation/members/:id": MODERATOR,
  "GET /moderation/log": MODERATOR,
};

const PARAMS = {
  id: "999",
  targetId: "999",
  targetType: "forum",
  itemType: "post",
  itemId: "999",
  variant: "full",
};

const callers = {
  guest: null,
  unnamed: await newcomer(),
  member: await person(),
  suspended: await person(),
  editor: await person({ role: "editor" }),
  moderator: await person({ role: "moderator" }),
};
await site.write((tx) =>
  suspendUser(tx, callers.suspended.id, { until: site.clock.after(DAY), reason: "Spam" }),
);

test("the table lists exactly the routes that are declared", () => {
  assert.deepEqual(
    routesOf(site)
      .map(({ route }) => route)
      .sort(),
    Object.keys(EXPECTED).sort(),
  );
});

for (const [route, expected] of Object.entries(EXPECTED)) {
  test(`${route} admits only whom it should`, async () => {
    const [method, pattern] = route.split(" ");
    const path = pattern.replace(/:(\w+)/g, (_, name) => PARAMS[name]);
    const refusals = {};
    for (const [name, user] of Object.entries(callers)) {
      // A session for each call, since one route ends it.
      const client = clientOf(app, user && (await startSession(site, user.id)));
      const outcome = await outcomeOf(client[method.toLowerCase()](path));
      if (/^(401|403|5)/.test(outcome)) refusals[name] = outcome;
    }
    assert.deepEqual(refusals, expected);
  });
}

test("a route that does not say who may call it stops the server from starting", () => {
  assert.throws(() => addRoute(app, { site }, { route: "GET /secrets" }), /who may call it/);
});

test("a suspended member is told why, until the suspension ends", async () => {
  const like = () => callers.suspended.put("/posts/999/like");
  assert.equal((await like()).body.error.message, "Your account is suspended: Spam");
  site.clock.advance(DAY);
  assert.equal(await outcomeOf(like()), "404 not_found");
});
