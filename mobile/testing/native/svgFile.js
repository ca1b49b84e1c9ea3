/** Metro turns an imported .svg file into a component. */
export { default } from "react-native-svg";
