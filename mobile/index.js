import { registerRootComponent } from "expo";
import App from "@app/App";
import "./global.css";

registerRootComponent(App);
