const MAX_UNSENT_BYTES = 256 * 1024;

// A write to the network costs far more than a message, so a busy thread's events share one.
const GATHER_FOR = 150;

const gathering = new Set();

function release() {
  gathering.forEach((wire) => wire.uncork());
  gathering.clear();
}

/** Sends `message` to each connection: `{ socket, wire }`, a WebSocket and the TCP socket beneath it. */
export function send(connections, message) {
  const bytes = Buffer.from(JSON.stringify(message));
  for (const { socket, wire } of connections) {
    // A client that has stopped reading is dropped. It catches up by REST when it returns.
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
      socket.terminate();
      continue;
    }
    if (gathering.size === 0) setTimeout(release, GATHER_FOR);
    if (!gathering.has(wire)) wire.cork();
    gathering.add(wire);
    socket.send(bytes, { binary: false });
  }
}
