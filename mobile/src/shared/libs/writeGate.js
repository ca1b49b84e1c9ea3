import { MESSAGES, suspensionMessage } from "@charcha/contract";
import { selectIsOnline, useConnectionStore } from "@shared/store/connectionStore";
import { useSessionStore } from "@shared/store/sessionStore";
import { openScreen } from "./navigation";
import { showToast } from "./toast";

let waitingWrite = null;

/**
 * Every write starts here. `action` runs now, or once a guest has signed in, or not at all, with the
 * reason shown. `purpose` finishes the sentence "Sign in to …".
 */
export function gateWrite(purpose, action) {
  const { user } = useSessionStore.getState();
  if (!selectIsOnline(useConnectionStore.getState())) return showToast(MESSAGES.offlineWrite);
  if (user?.suspension) return showToast(suspensionMessage(user.suspension.reason));
  if (user?.username) return action();

  waitingWrite = () => gateWrite(purpose, action);
  openScreen("SignIn", { reason: `Sign in to ${purpose}` });
}

/** Hands over the write that sent the member to sign in, if there was one, and forgets it. */
export function takeWaitingWrite() {
  const write = waitingWrite;
  waitingWrite = null;
  return write;
}
