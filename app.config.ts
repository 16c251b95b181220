import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.linger.diary";
const ICON_BACKGROUND_COLOR = "#141414";

// A development build loads its code from Metro, so it keeps the network and the debug overlay.
// WRITE_EXTERNAL_STORAGE stays in both variants, because the camera needs it on Android 7 to 9.
const RELEASE_BLOCKED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Linger",
  slug: "linger",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Auto Backup would upload the diary to the user's Google account.
    allowBackup: false,
    blockedPermissions:
      process.env.APP_VARIANT === "development" ? [] : RELEASE_BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    "expo-font",
    "expo-sqlite",
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Linger uses the camera to photograph your bottles. Photos stay on this phone.",
        photosPermission:
          "Linger uses the photo you choose for a fragrance. Photos stay on this phone.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 180,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0A0A0A" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
