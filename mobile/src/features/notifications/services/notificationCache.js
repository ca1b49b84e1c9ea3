import { queryClient } from "@shared/libs/queryClient";
import { showError } from "@shared/libs/toast";
import { notificationKeys } from "./notificationKeys";
import { sendAllRead, sendRead } from "./notificationRequests";

export const refreshNotifications = () =>
  queryClient.invalidateQueries({ queryKey: notificationKeys.all });

// Opening it matters more than the mark, so a failure leaves it unread and says nothing.
export const markRead = (id) => sendRead(id).then(refreshNotifications, () => {});

export const markAllRead = (upToId) => sendAllRead(upToId).then(refreshNotifications, showError);
