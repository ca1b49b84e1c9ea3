// Bundles the app for Android and iOS, which catches imports that only a browser accepts.
import { exportApp } from "./expo.js";

// Hermes's compiler is not built for Linux on Arm.
const flags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

for (const platform of ["android", "ios"])
  exportApp({ platform, outputDir: `.expo/export/${platform}`, flags });
