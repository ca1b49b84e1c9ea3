export { device } from "./native/device";
export { tapInTray } from "./native/notifications";
export * from "./phone";
export { standIn } from "./standIn";
export * from "./user";
