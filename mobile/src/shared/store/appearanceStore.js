import { createDeviceStore } from "./deviceStore";

/** `isUnsent` marks a member's choice that their account has yet to hear of. */
export const useAppearanceStore = createDeviceStore("appearance", {
  theme: "system",
  accent: "rose",
  isUnsent: false,
});
