export { device } from "./native/device";
export * from "./phone";
export { standIn } from "./standIn";
export * from "./user";
