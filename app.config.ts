import type { ExpoConfig } from "expo/config"

const APP_ID = process.env.APP_ID ?? "com.example.vietnameselessons"
const BRAND = "#2563eb"
const camera = "Your teacher sees you through the camera during a lesson."
const microphone = "Your teacher hears you through the microphone during a lesson."

const config: ExpoConfig = {
  name: "ベトナム語レッスン",
  slug: "online-vietnamese-lessons",
  scheme: "vietnamese-lessons",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { ja: "./assets/native-text-ja.json" },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/icon-mark.png", backgroundColor: BRAND },
    permissions: [
      "android.permission.BLUETOOTH_CONNECT",
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", lang: "ja", favicon: "./assets/icon.png" },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-localization",
    "expo-notifications",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/icon-mark.png", imageWidth: 200, backgroundColor: BRAND },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      { cameraPermission: camera, microphonePermission: microphone, barcodeScannerEnabled: false },
    ],
    ["expo-audio", { microphonePermission: microphone, enableBackgroundPlayback: false }],
    ["expo-image-picker", { photosPermission: "You can attach a photo to a question." }],
    [
      "@config-plugins/react-native-webrtc",
      { cameraPermission: camera, microphonePermission: microphone },
    ],
  ],
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_URL },
}

export default config
