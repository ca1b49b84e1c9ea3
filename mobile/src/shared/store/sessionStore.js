import { createDeviceStore } from "./deviceStore";

/** The signed-in user, kept so that a restart needs no network. The token is kept only in the vault. */
export const useSessionStore = createDeviceStore(
  "session",
  { token: null, user: null },
  { partialize: ({ user }) => ({ user }) },
);

export const useViewer = () => useSessionStore((session) => session.user);
