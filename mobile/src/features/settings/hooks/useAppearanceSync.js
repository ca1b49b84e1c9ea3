import { useEffect } from "react";
import { adoptUser } from "@features/account";
import { useAppearanceStore } from "@shared/store/appearanceStore";
import { useIsOnline } from "@shared/store/connectionStore";
import { useViewer } from "@shared/store/sessionStore";
import { sendSettings } from "../services/settingsRequests";

// Quick taps through the accents are sent as one change.
const SEND_DELAY = 400;

/** A member's theme and accent follow their account. A choice that it has not heard yet is sent when it can be. */
export function useAppearanceSync() {
  const viewer = useViewer();
  const isOnline = useIsOnline();
  const { theme, accent, isUnsent } = useAppearanceStore();
  const { theme: accountTheme, accent: accountAccent } = viewer?.settings ?? {};
  const isSignedIn = Boolean(viewer);

  useEffect(() => {
    if (!isSignedIn) useAppearanceStore.setState({ isUnsent: false });
    else if (!accountTheme || !accountAccent) useAppearanceStore.setState({ isUnsent: true });
    else if (!useAppearanceStore.getState().isUnsent)
      useAppearanceStore.setState({ theme: accountTheme, accent: accountAccent });
  }, [isSignedIn, accountTheme, accountAccent]);

  useEffect(() => {
    if (!isSignedIn || !isUnsent || !isOnline) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const user = await sendSettings({ theme, accent }).catch(() => null);
      if (!user || !isCurrent) return;
      await adoptUser(user);
      useAppearanceStore.setState({ isUnsent: !isCurrent });
    }, SEND_DELAY);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isSignedIn, isUnsent, isOnline, theme, accent]);
}
