import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { notificationKeys } from "./notificationKeys";
import { fetchNotifications } from "./notificationRequests";

export const useNotificationsQuery = () =>
  usePagedQuery({ queryKey: notificationKeys.list, fetchPage: fetchNotifications, staleTime: 0 });
