export { default as WatchScreen } from "./screens/Watch/WatchScreen";
