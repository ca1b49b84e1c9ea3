export { default as HomeScreen } from "./screens/Home/HomeScreen";
