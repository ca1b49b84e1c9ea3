import { useFocusedQuery } from "@shared/hooks/useFocusedQuery";
import { notificationKeys } from "./notificationKeys";
import { fetchUnread } from "./notificationRequests";

export const useUnreadQuery = () =>
  useFocusedQuery({
    queryKey: notificationKeys.unread,
    queryFn: ({ signal }) => fetchUnread(signal),
  });
