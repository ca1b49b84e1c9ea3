import { buildWebApp } from "./webBuild.js";

await buildWebApp();
