export { default as Bell } from "./components/Bell";
export { offerNotifications, usePush } from "./hooks/usePush";
export { default as NotificationsScreen } from "./screens/Notifications/NotificationsScreen";
