import {
  claimUsername,
  createUser,
  hashPassword,
  loadUser,
  startSession,
} from "#features/accounts";
import { SECOND } from "#platform/clock.js";

export const TEST_PASSWORD = "chai aur charcha";

/** Calls the API without a network. Each method takes (path, body, headers) and gives { status, body, headers }. */
export function clientOf(app, token) {
  const call = (method) => async (path, payload, headers) => {
    const response = await app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  return {
    get: call("GET"),
    post: call("POST"),
    put: call("PUT"),
    patch: call("PATCH"),
    delete: call("DELETE"),
  };
}

async function created(request) {
  const { status, body } = await request;
  if (status !== 201)
    throw new Error(`A fixture was refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Makes people and content on a test site, through its API. Every field has a default. */
export function communityOf({ site, app }) {
  const passwordHash = hashPassword(TEST_PASSWORD);
  let serial = 0;
  let editor;
  const theEditor = () => (editor ??= person({ role: "editor" }));

  /** A signed-in user: the account's fields, its token, and a client. */
  async function person({ role = "member", username = `fan_${(serial += 1)}` } = {}) {
    const account = {
      email: `${username.toLowerCase()}@example.com`,
      passwordHash: await passwordHash,
      role,
    };
    const id = await site.write(async (tx) => {
      const userId = await createUser(tx, account);
      await claimUsername(tx, { id: userId, role }, username);
      return userId;
    });
    const token = await startSession(site, id);
    return { ...(await loadUser(site, id)), token, ...clientOf(app, token) };
  }

  async function entity(fields) {
    const input = { type: "show", name: `Dil Ki Dehleez ${(serial += 1)}`, ...fields };
    return created((await theEditor()).post("/entities", input));
  }

  async function article(fields) {
    const defaults = {
      title: `Headline ${(serial += 1)}`,
      body: "<p>The story.</p>",
      category: "tv",
      status: "published",
    };
    return created((await theEditor()).post("/articles", { ...defaults, ...fields }));
  }

  // Moves the clock past the posting limit before and after, so a test's own next post is free too.
  async function post(by, path, input) {
    const author = by ?? (await person());
    site.clock.advance(11 * SECOND);
    const thing = await created(author.post(path, input));
    site.clock.advance(11 * SECOND);
    return thing;
  }

  async function topic({ by, forumId, ...fields } = {}) {
    const input = {
      title: `Episode ${(serial += 1)} discussion`,
      body: "<p>Kya episode tha!</p>",
      ...fields,
    };
    return post(by, `/forums/${forumId ?? (await entity()).forumId}/topics`, input);
  }

  const reply = ({ by, topicId, ...fields }) =>
    post(by, `/topics/${topicId}/posts`, { body: "<p>Sahi baat.</p>", ...fields });

  return { guest: clientOf(app), person, entity, article, topic, reply };
}
