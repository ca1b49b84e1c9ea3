import { SOCKET_PATH, SOCKET_SIGNED_OUT } from "@charcha/contract";
import { useConnectionStore } from "@shared/store/connectionStore";
import { useSessionStore } from "@shared/store/sessionStore";
import { SERVER_ORIGIN } from "./serverOrigin";

const FIRST_RETRY_DELAY = 1000;
const LONGEST_RETRY_DELAY = 30_000;
const MAX_TOPICS = 20;

// The server beats every 30 seconds. A weak connection often dies without closing.
const LONGEST_SILENCE = 70_000;

const listeners = new Set();
const viewedTopics = [];
let isStarted = false;
let socket = null;
let socketUrl = null;
let timer = null;
let failures = 0;

const tell = (event) => [...listeners].forEach((listener) => listener(event));

/** A guest has nothing to hear outside a thread. */
function wantedUrl() {
  const { token } = useSessionStore.getState();
  if (
    !isStarted ||
    !useConnectionStore.getState().hasNetwork ||
    (!token && viewedTopics.length === 0)
  )
    return null;
  return `${SERVER_ORIGIN.replace(/^http/, "ws")}${SOCKET_PATH}${token ? `?token=${token}` : ""}`;
}

function sendView() {
  if (socket?.readyState !== WebSocket.OPEN) return;
  socket.send(
    JSON.stringify({ type: "view", topicIds: [...new Set(viewedTopics)].slice(-MAX_TOPICS) }),
  );
}

function schedule(action, delay) {
  clearTimeout(timer);
  timer = setTimeout(action, delay);
}

function disconnect() {
  clearTimeout(timer);
  if (!socket) return;
  Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  socket = null;
}

// Scattered, so that a restarted server is not met by everyone in the same second.
function retry() {
  disconnect();
  const delay = Math.min(FIRST_RETRY_DELAY * 2 ** failures, LONGEST_RETRY_DELAY);
  failures += 1;
  schedule(connect, delay * (0.5 + Math.random() / 2));
}

function connect() {
  socket = new WebSocket(socketUrl);
  schedule(retry, LONGEST_SILENCE);
  socket.onopen = () => {
    sendView();
    tell({ type: "connected" });
  };
  socket.onmessage = ({ data }) => {
    failures = 0;
    schedule(retry, LONGEST_SILENCE);
    tell(JSON.parse(data));
  };
  socket.onclose = ({ code }) => {
    retry();
    // Fetching the account meets the 401, which is handled in one place.
    if (code === SOCKET_SIGNED_OUT) tell({ type: "account.changed" });
  };
}

function reconcile() {
  if (wantedUrl() === socketUrl) return;
  disconnect();
  socketUrl = wantedUrl();
  failures = 0;
  if (socketUrl) connect();
}

/** Keeps one socket open for whoever is signed in, retrying with growing delays. Returns a function that stops. */
export function startLive() {
  isStarted = true;
  const stops = [useSessionStore, useConnectionStore].map((store) => store.subscribe(reconcile));
  reconcile();
  return () => {
    isStarted = false;
    stops.forEach((stop) => stop());
    reconcile();
  };
}

/** Hears the server's events, and "connected" whenever there may be missed ones to fetch. */
export function onLiveEvent(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks for a topic's events, until the returned function is called. "viewing" confirms it. */
export function viewTopic(id) {
  const update = () => {
    reconcile();
    sendView();
  };
  viewedTopics.push(id);
  update();
  return () => {
    viewedTopics.splice(viewedTopics.lastIndexOf(id), 1);
    update();
  };
}
