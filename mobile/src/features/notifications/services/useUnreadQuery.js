import { useQuery } from "@tanstack/react-query";
import { notificationKeys } from "./notificationKeys";
import { fetchUnread } from "./notificationRequests";

export const useUnreadQuery = () =>
  useQuery({ queryKey: notificationKeys.unread, queryFn: ({ signal }) => fetchUnread(signal) });
