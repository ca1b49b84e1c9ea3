import { builtinModules } from "node:module";
import { fileURLToPath } from "node:url";
import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import boundaries from "eslint-plugin-boundaries";
import globals from "globals";

const fromRoot = (path) => fileURLToPath(new URL(path, import.meta.url));

const TESTS = ["**/*.test.{js,jsx}"];
const APP = ["mobile/**/*.{js,jsx,cjs,mjs}"];
const APP_SOURCE = ["mobile/src/**/*.{js,jsx}"];

// Expo's preset also sets up TypeScript's parser and resolver, for which we have no use.
const expoForJavaScript = expo
  .filter(({ files, name }) => !files?.includes("**/*.ts") && name !== "import/typescript")
  .map((config) => ({
    ...config,
    settings: { ...config.settings, "import/resolver": {}, "import/parsers": {} },
  }));
const importPlugin = expo.find(({ plugins }) => plugins?.import).plugins.import;

const ofType = (...types) => ({ element: { types } });
const FEATURE_INDEX = { element: { type: "feature", fileInternalPath: "index.js" } };

/** Each policy is [type, ...what it may import]. An element may always import its own files. */
const layers = (files, elements, policies) => ({
  files,
  ignores: TESTS,
  plugins: { boundaries },
  settings: {
    "boundaries/root-path": fromRoot("."),
    "boundaries/elements": elements.map(([type, pattern]) => ({
      type,
      pattern,
      partialMatch: false,
    })),
  },
  rules: {
    "boundaries/dependencies": [
      "error",
      {
        default: "disallow",
        message:
          "This crosses a layer. Imports go down the layers, and into a feature only by its index.js.",
        policies: policies.map(([type, ...to]) => ({ from: ofType(type), allow: { to } })),
      },
    ],
  },
});

const DEEP_IMPORTS_ONLY = [
  {
    name: "lucide-react-native",
    message: "Import lucide-react-native/icons/<name>: the whole set is megabytes.",
  },
  { name: "date-fns", message: "Import date-fns/<function>, to keep the bundle small." },
];
const NO_BARE_TEXT = {
  name: "react-native",
  importNames: ["Text"],
  message: "Use Typography, which carries the theme and the type scale.",
};
const NO_AXIOS = { name: "axios", message: "Call a hook from the feature's services." };

const banImports = (files, ...paths) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { paths: [...DEEP_IMPORTS_ONLY, ...paths] }] },
});

export default defineConfig([
  globalIgnores(["data/", "test-results/", "mobile/{dist,.expo,android,ios}/"]),

  {
    files: ["**/*.{js,cjs}"],
    ignores: APP,
    extends: [js.configs.recommended],
    rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  { ignores: [...APP, "contract/**"], languageOptions: { globals: globals.nodeBuiltin } },
  { files: ["**/*.cjs"], languageOptions: { globals: globals.node } },
  { files: ["contract/**"], languageOptions: { globals: globals["shared-node-browser"] } },
  { files: ["e2e/**", "bench/app.js"], languageOptions: { globals: globals.browser } },

  {
    files: APP,
    extends: [expoForJavaScript],
    languageOptions: { ecmaVersion: "latest" },
    // Metro finds a package's files by rules of its own, and knip reports any that is not installed.
    rules: {
      "import/no-unresolved": ["error", { ignore: ["^(?!\\.|@(app|features|shared)\\b)"] }],
    },
  },
  {
    files: APP,
    ignores: APP_SOURCE,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ["mobile/**/*.test.{js,jsx}"], languageOptions: { globals: globals.jest } },

  {
    files: ["{contract,server}/**/*.js", ...APP],
    plugins: { import: importPlugin },
    settings: {
      "import/resolver": { [fromRoot("scripts/importResolver.cjs")]: {} },
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
    },
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },

  layers(
    ["server/src/**/*.js"],
    [
      ["platform", "server/src/platform"],
      ["feature", "server/src/features/*"],
      ["assembly", "server/src"],
    ],
    [
      ["feature", ofType("platform"), FEATURE_INDEX],
      ["assembly", ofType("platform"), FEATURE_INDEX],
    ],
  ),
  layers(
    APP_SOURCE,
    [
      ["app", "mobile/src/app"],
      ["feature", "mobile/src/features/*"],
      ["shared", "mobile/src/shared"],
    ],
    [
      ["app", ofType("shared"), FEATURE_INDEX],
      ["feature", ofType("shared"), FEATURE_INDEX],
    ],
  ),
  {
    files: ["contract/src/**/*.js"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^(node:|#|@charcha/|@(app|features|shared)\\b|(\\.\\./)+(server|mobile|scripts|bench|e2e)/|(${builtinModules.join("|")})$)`,
              message:
                "The contract runs on phones and on the server, so it can depend on neither.",
            },
          ],
        },
      ],
    },
  },

  banImports(APP_SOURCE, NO_BARE_TEXT),
  banImports(
    ["mobile/src/**/*.jsx", "mobile/src/**/{screens,components}/**/*.js"],
    NO_BARE_TEXT,
    NO_AXIOS,
  ),
  banImports(["mobile/src/shared/components/Typography.jsx"], NO_AXIOS),
  {
    files: ["contract/src/**/*.js", ...APP_SOURCE],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...["Segmenter", "RelativeTimeFormat"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes, which runs the app on phones, lacks it.",
        })),
      ],
    },
  },
]);
