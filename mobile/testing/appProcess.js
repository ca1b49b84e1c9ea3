import { readFileSync } from "node:fs";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import "react-native-css-interop/dist/runtime/components";
import { device, PhoneFormData, PhoneSocket } from "./native/device";

// Loaded once for all runs: the renderer, what tests look into, and what is slow to load.
const KEPT_MODULES = [
  "./native/device",
  "./native/notifications",
  "@10play/tentap-editor",
  "@charcha/contract",
  "@gorhom/bottom-sheet",
  "@native-html/render",
  "@react-navigation/bottom-tabs",
  "@react-navigation/native",
  "@react-navigation/native-stack",
  "@shopify/flash-list",
  "axios",
  "expo",
  "expo-clipboard",
  "expo-font",
  "expo-image",
  "expo-linear-gradient",
  "expo-modules-core",
  "expo-splash-screen",
  "expo-status-bar",
  "expo-system-ui",
  "nativewind",
  "react",
  "react-native",
  "react-native-css-interop",
  "react-native-css-interop/jsx-runtime",
  "react-native-gesture-handler",
  "react-native-svg",
  "react-native-toast-message",
  "zod",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-linking",
  "expo-video",
  "expo-web-browser",
  "react-native-keyboard-controller",
  "react-native-safe-area-context",
  "react-native-share",
];

for (const name of KEPT_MODULES) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

injectData(JSON.parse(readFileSync(process.env.COMPILED_STYLES, "utf8")));
global.FormData = PhoneFormData;
global.WebSocket = PhoneSocket;

const timers = new Set();
const startTimer = setTimeout;
global.setTimeout = (work, delay, ...args) => {
  const timer = startTimer(work, delay, ...args).unref();
  // Those with no delay are frames, on which the kept libraries are waiting.
  if (delay > 0) timers.add(timer);
  return timer;
};

/** Loads the app's own modules afresh, so that nothing is left in their memory. */
export function startProcess() {
  let modules;
  jest.isolateModules(() => {
    modules = {
      App: require("@app/App").default,
      beginSession: require("@shared/libs/session").beginSession,
      client: require("@shared/libs/http").client,
    };
  });
  return modules;
}

/** Ends a run as the system does, with no time to finish anything. */
export function killProcess() {
  device.run += 1;
  device.sockets.forEach((socket) => socket.removeAllListeners("message").terminate());
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}
