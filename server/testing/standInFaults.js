import { buffer } from "node:stream/consumers";
import { describeWait, MESSAGES, suspensionMessage } from "#contract";

const WAIT = 10;

const REFUSALS = {
  401: { code: "signed_out", message: "Your sign-in has ended. Please sign in again." },
  403: { code: "suspended", message: suspensionMessage("Spam") },
  429: { code: "rate_limited", message: `Try again in ${describeWait(WAIT)}.` },
  500: { code: "internal", message: MESSAGES.unexpected },
};

function refuse(response, status) {
  response.writeHead(status, {
    "content-type": "application/json",
    ...(status === 429 && { "retry-after": WAIT }),
  });
  response.end(JSON.stringify({ error: REFUSALS[status] }));
}

/** Stands between the network and the server `app`, and makes chosen routes go wrong. */
export function createFaultSwitch(app) {
  const faults = new Map();
  const waiting = [];

  const doWork = async (request) =>
    app.inject({
      method: request.method,
      url: request.url,
      headers: request.headers,
      payload: await buffer(request),
    });

  const MISHAPS = {
    down: (_request, response) => response.destroy(),
    timeout: (_request, response) => waiting.push(() => response.destroy()),
    lost: (request, response) => doWork(request).then(() => response.destroy()),
    async late(request, response, isStillSet) {
      const { statusCode, headers, rawPayload } = await doWork(request);
      const answer = () => response.writeHead(statusCode, headers).end(rawPayload);
      if (isStillSet()) waiting.push(answer);
      else answer();
    },
  };

  function handle(request, response) {
    const path = /^\/api(\/[^?]*)/.exec(request.url)?.[1];
    const fault = path && (faults.get(`${request.method} ${path}`) ?? faults.get("*"));
    if (!fault) return app.routing(request, response);
    if (fault in REFUSALS) return refuse(response, fault);
    return MISHAPS[fault](request, response, () => faults.size > 0 || waiting.length > 0);
  }

  function upgrade(request, socket, head) {
    if (faults.has("GET /ws") || faults.has("*")) socket.destroy();
    else app.server.emit("upgrade", request, socket, head);
  }

  const controls = {
    /**
     * Makes `route` ("POST /topics/9/posts", or "*" for all) go wrong until it is healed:
     *
     *   401, 403, 429, 500   answers so, and does no work
     *   "down"               hangs up at once
     *   "timeout"            never answers
     *   "lost"               does the work, then hangs up
     *   "late"               does the work, and keeps the answer back until `release`
     */
    fail(route, fault) {
      if (!(fault in REFUSALS || fault in MISHAPS)) throw new Error(`There is no fault "${fault}"`);
      faults.set(route, fault);
    },
    /** New requests are served again. Those already waiting go on waiting. */
    heal: () => faults.clear(),
    countWaiting: () => waiting.length,
    /** Heals, and lets go of every request that is waiting. */
    release() {
      faults.clear();
      waiting.splice(0).forEach((finish) => finish());
    },
  };

  return { handle, upgrade, controls };
}
