// West of Greenwich, where a calendar date that passed through UTC would show as the day before.
process.env.TZ = "America/Toronto";

const SCRIPTS = "\\.[jt]sx?$";

// These ship source that Node cannot run as it is.
const UNBUILT_PACKAGES = [
  "[^/]*react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify",
  "@gorhom",
  "@10play",
  "@native-html",
  "stringify-entities",
  "character-entities",
];

function projectFor(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/testing"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { ...preset.transform, "\\.mjs$": preset.transform[SCRIPTS] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT_PACKAGES.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/testing/native/svgFile.js",
      // Node's builds, which make real requests.
      "^axios$": require.resolve("axios"),
      "^ws$": require.resolve("ws"),
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/nativeEdges.js", "<rootDir>/testing/quietConsole.js"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  globalSetup: "<rootDir>/testing/compileStyles.js",
  // Only so that a failing test ends. The first run also compiles React Native.
  testTimeout: 300_000,
  maxWorkers: 2,
};
