import { MESSAGES, suspensionMessage } from "@charcha/contract";
import { selectIsOnline, useConnectionStore } from "@shared/store/connectionStore";
import { useSessionStore } from "@shared/store/sessionStore";
import { openScreen } from "./navigation";
import { showToast } from "./toast";

let waitingWrite = null;

/** `gateWrite` for what a suspended member may still do, such as blocking and muting. */
export function gateAccountWrite(purpose, action) {
  if (!selectIsOnline(useConnectionStore.getState())) return showToast(MESSAGES.offlineWrite);
  if (useSessionStore.getState().user?.username) return action();

  waitingWrite = () => gateAccountWrite(purpose, action);
  openScreen("SignIn", { reason: `Sign in to ${purpose}` });
}

/**
 * Every write starts here. `action` runs now, or once a guest has signed in, or not at all, with the
 * reason shown. `purpose` finishes the sentence "Sign in to …".
 */
export const gateWrite = (purpose, action) =>
  gateAccountWrite(purpose, () => {
    const { suspension } = useSessionStore.getState().user;
    return suspension ? showToast(suspensionMessage(suspension.reason)) : action();
  });

/** Hands over the write that sent the member to sign in, if there was one, and forgets it. */
export function takeWaitingWrite() {
  const write = waitingWrite;
  waitingWrite = null;
  return write;
}
