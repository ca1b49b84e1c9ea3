const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const fromApp = (file) => path.join(__dirname, "..", file);

/** Compiles the app's classes as Metro does, once, and hands them to every worker. */
module.exports = async function compileStyles() {
  // The Tailwind preset reads this as it loads.
  process.env.NATIVEWIND_OS = "ios";
  const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
  const postcss = require("postcss");
  const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
  const tailwind = require("tailwindcss");

  const from = fromApp("global.css");
  const compiler = postcss([tailwind(fromApp("tailwind.config.js"))]);
  const { css } = await compiler.process(readFileSync(from), { from });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  const file = fromApp(".expo/test-styles.json");
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(styles));
  process.env.COMPILED_STYLES = file;
};
