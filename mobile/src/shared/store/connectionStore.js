import { create } from "zustand";

/** Wi-Fi can be up while our server is out of reach. Either way the app is offline. */
export const useConnectionStore = create(() => ({ hasNetwork: true, serverAnswers: true }));

export const selectIsOnline = ({ hasNetwork, serverAnswers }) => hasNetwork && serverAnswers;

export const useIsOnline = () => useConnectionStore(selectIsOnline);
