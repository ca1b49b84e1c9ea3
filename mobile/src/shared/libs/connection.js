import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { selectIsOnline, useConnectionStore } from "@shared/store/connectionStore";
import { http } from "./http";

const FIRST_PROBE_DELAY = 1000;
const LONGEST_PROBE_DELAY = 15_000;

// Only our own server's answer matters, so NetInfo is kept from asking a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the offline state true, and tells the query client of it. Returns a function that stops. */
export function watchConnection() {
  let timer = null;
  let isWatching = true;

  // Asks until the server answers; `http` records the outcome.
  function probeAfter(delay) {
    clearTimeout(timer);
    timer = setTimeout(async () => {
      const { hasNetwork, serverAnswers } = useConnectionStore.getState();
      if (!hasNetwork || serverAnswers) return;
      await http.get("/health").catch(() => {});
      if (isWatching)
        probeAfter(Math.min(Math.max(delay * 2, FIRST_PROBE_DELAY), LONGEST_PROBE_DELAY));
    }, delay);
  }

  // In a browser the query client would otherwise listen to the network by itself.
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((connection) => setOnline(selectIsOnline(connection))),
  );

  const stopStore = useConnectionStore.subscribe((connection, previous) => {
    if (connection.hasNetwork && !previous.hasNetwork) probeAfter(0);
    else if (!connection.serverAnswers && previous.serverAnswers) probeAfter(FIRST_PROBE_DELAY);
  });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ hasNetwork: isConnected !== false }),
  );
  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") probeAfter(0);
  });

  return () => {
    isWatching = false;
    clearTimeout(timer);
    stopStore();
    stopNetwork();
    foreground.remove();
  };
}
