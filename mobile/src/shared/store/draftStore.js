import { randomUUID } from "expo-crypto";
import { createDeviceStore } from "./deviceStore";

/** Unsent writing, by key. A draft's `sendKey` is its Idempotency-Key, so a retry never posts twice. */
const useDraftStore = createDeviceStore("drafts", { ownerId: null, drafts: {} });

const changeDrafts = (change) =>
  useDraftStore.setState(({ drafts }) => ({ drafts: change(drafts) }));

export const readDraft = (key) => useDraftStore.getState().drafts[key];

export const useHasDraft = (key) => useDraftStore(({ drafts }) => key in drafts);

export const saveDraft = (key, values, sendKey = readDraft(key)?.sendKey ?? randomUUID()) =>
  changeDrafts((drafts) => ({ ...drafts, [key]: { values, sendKey } }));

export const renewSendKey = (key) => saveDraft(key, readDraft(key).values, randomUUID());

export const discardDraft = (key) => changeDrafts(({ [key]: _discarded, ...others }) => others);

/** Drafts outlive an expired sign-in, but go when the device passes to someone else, or to nobody. */
export function handDraftsTo(userId) {
  if (useDraftStore.getState().ownerId !== userId)
    useDraftStore.setState({ ownerId: userId, drafts: {} });
}
