import { createDeviceStore } from "./deviceStore";

/** Unsent writing, by key: `{ values, sendKey }`. A draft's `sendKey` is its Idempotency-Key, so a retry never posts twice. */
const useDraftStore = createDeviceStore("drafts", { ownerId: null, handovers: 0, drafts: {} });

const changeDrafts = (change) =>
  useDraftStore.setState(({ drafts }) => ({ drafts: change(drafts) }));

export const readDraft = (key) => useDraftStore.getState().drafts[key];

export const useHasDraft = (key) => useDraftStore(({ drafts }) => key in drafts);

export const saveDraft = (key, draft) => changeDrafts((drafts) => ({ ...drafts, [key]: draft }));

export const discardDraft = (key) => changeDrafts(({ [key]: _discarded, ...others }) => others);

/** Drafts outlive an expired sign-in, but go when the device passes from their owner to someone else, or to nobody. */
export function handDraftsTo(userId) {
  const { ownerId, handovers } = useDraftStore.getState();
  const isHandover = ownerId !== null && ownerId !== userId;
  useDraftStore.setState({
    ownerId: userId,
    ...(isHandover && { handovers: handovers + 1, drafts: {} }),
  });
}

/** A composer that was opened before the latest handover holds someone else's words. */
export const countHandovers = () => useDraftStore.getState().handovers;

export const useHandoverCount = () => useDraftStore(({ handovers }) => handovers);
