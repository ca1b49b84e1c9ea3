import { act, cleanupAsync, configure, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { killProcess, startProcess } from "./appProcess";
import { setConnected, wipeDevice } from "./native/device";
import { standIn } from "./standIn";

// Only so that a failing test ends.
configure({ asyncUtilTimeout: 30_000 });

let running;

async function quit() {
  await cleanupAsync();
  killProcess();
}

beforeEach(() => {
  // Answers come over a real network in their own time, so tests wait for what a user would see.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  wipeDevice();
});

afterEach(async () => {
  await quit();
  await standIn.release();
});

/** Starts the app, `at` a deep link's path if given, and signed in `as` a person from the stand-in. */
export async function launch({ at, as: person } = {}) {
  running = startProcess();
  const { App, beginSession } = running;
  if (person) {
    const { token, password: _password, ...user } = person;
    await beginSession({ token, user });
  }
  Linking.getInitialURL.mockResolvedValue(at ? `charcha:/${at}` : null);
  render(<App />);
  await screen.findAllByRole("tab", { includeHiddenElements: true });
}

/** Kills the app and starts it again. Only what it had stored on the device is left. */
export async function restart({ at } = {}) {
  await quit();
  await launch({ at });
}

export async function goOffline() {
  await standIn.fail("*", "down");
  act(() => setConnected(false));
}

export async function goOnline() {
  await standIn.heal();
  act(() => setConnected(true));
}

/** Runs `work` with the app giving up on answers almost at once, so that no test sits out a timeout. */
export async function withShortTimeout(work) {
  const { defaults } = running.client;
  const { timeout } = defaults;
  defaults.timeout = 50;
  await work();
  defaults.timeout = timeout;
}
