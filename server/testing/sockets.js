import assert from "node:assert/strict";
import { once } from "node:events";
import WebSocket from "ws";
import { SOCKET_PATH } from "#contract";
import { eventually } from "./eventually.js";

/** A real socket to a test site, which is put on a loopback port if it is not on one yet. */
export async function openSocket(app, token, path = SOCKET_PATH) {
  if (!app.server.listening) await app.listen({ host: "127.0.0.1", port: 0 });
  const query = token ? `?token=${token}` : "";
  const socket = new WebSocket(`ws://127.0.0.1:${app.server.address().port}${path}${query}`);
  const messages = [];
  socket.on("message", (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  /** Takes the oldest message of a type, once there is one. */
  const next = (wanted) =>
    eventually(() => {
      const place = messages.findIndex(({ type }) => type === wanted);
      assert.notEqual(place, -1, `No ${wanted} arrived`);
      return messages.splice(place, 1)[0];
    });

  function view(...topicIds) {
    socket.send(JSON.stringify({ type: "view", topicIds }));
    return next("viewing");
  }

  return { messages, closeCode, next, view, send: (data) => socket.send(data) };
}
