import { EventEmitter } from "node:events";
import { Platform } from "react-native";
import { device } from "./device";

const events = new EventEmitter();

function listen(event, listener) {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
}

const permission = () => ({
  // As on a new Android 13 install.
  status:
    Platform.OS === "android"
      ? device.push.permission.replace("undetermined", "denied")
      : device.push.permission,
  canAskAgain: true,
  granted: device.push.permission === "granted",
});

/** The member taps a notification in the tray, whether or not the app is running. */
export function tapInTray(notification) {
  device.push.lastResponse = { notification };
  events.emit("response", device.push.lastResponse);
}

/** expo-notifications, on the tray and the permission that `device.push` holds. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    device.push.permission = "granted";
    return permission();
  },
  async getDevicePushTokenAsync() {
    if (!device.push.token) throw new Error("This build has no push credentials");
    return device.push.token;
  },
  async scheduleNotificationAsync({ content, trigger }) {
    device.push.tray.push({
      request: { identifier: String(device.push.tray.length), content, trigger },
    });
  },
  addNotificationReceivedListener: (listener) => listen("received", listener),
  addNotificationResponseReceivedListener: (listener) => listen("response", listener),
  getLastNotificationResponse: () => device.push.lastResponse,
  clearLastNotificationResponse() {
    device.push.lastResponse = null;
  },
  dismissAllNotificationsAsync: async () => void device.push.tray.splice(0),
  unregisterForNotificationsAsync: async () => {},
};
