const { APP_NAME } = require("@charcha/contract");
const { version } = require("../package.json");
const { schemes } = require("./src/shared/theme/tokens.json");

const APP_ID = "app.charcha";
const backgroundColor = schemes.dark.background;

module.exports = {
  name: APP_NAME,
  slug: "charcha",
  scheme: "charcha",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    "expo-font",
    "expo-image",
    "expo-notifications",
    "expo-secure-store",
    "expo-video",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 180, backgroundColor }],
    [
      "expo-image-picker",
      {
        photosPermission: `${APP_NAME} uses the pictures that you choose in what you post.`,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};
