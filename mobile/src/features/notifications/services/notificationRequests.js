import { http } from "@shared/libs/http";

export const fetchNotifications = ({ signal, ...params }) =>
  http.get("/notifications", { params, signal });

export const fetchUnread = (signal) => http.get("/notifications/unread", { signal });

export const sendRead = (id) => http.put(`/notifications/${id}/read`);

export const sendAllRead = (upToId) => http.put("/notifications/read", { upToId });

export const sendDevice = (device) => http.put("/me/device", device);
