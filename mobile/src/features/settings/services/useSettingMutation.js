import { useMutation } from "@tanstack/react-query";
import { adoptUser } from "@features/account";
import { showError } from "@shared/libs/toast";
import { sendSettings } from "./settingsRequests";

// One scope, so that quick taps reach the server in their order.
export const useSettingMutation = () =>
  useMutation({
    mutationFn: sendSettings,
    scope: { id: "settings" },
    onSuccess: adoptUser,
    onError: showError,
  });
