import "react-native-gesture-handler/jestSetup"

jest.mock("@/lib/api/client", () => require("@/lib/stand-ins/store"))
jest.mock("@/lib/api/realtime", () => require("@/lib/stand-ins/realtime"))
jest.mock("@/lib/call/room", () => require("@/lib/stand-ins/room"))
jest.mock("@/lib/theme/global.css", () => ({}))

// Native code, which does not run under Jest.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"))
jest.mock("react-native-nitro-modules", () => ({}))
jest.mock("react-native-webrtc", () => ({ mediaDevices: { getUserMedia: jest.fn() } }))
jest.mock("react-native-incall-manager", () => ({}))
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"))
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker")
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }))
jest.mock("expo-audio", () => ({ requestRecordingPermissionsAsync: jest.fn() }))
jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }))
jest.mock("expo-crypto", () => require("node:crypto"))
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(),
}))
jest.mock("expo-localization", () => {
  const calendars = [{ timeZone: "Asia/Tokyo" }]
  return {
    getLocales: () => [{ languageCode: "en" }],
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  }
})
jest.mock("expo-secure-store", () => {
  const items = new Map()
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  }
})
jest.mock("expo-notifications", () => {
  const scheduled = []
  const granted = async () => ({ granted: true })
  return {
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler() {},
    getPermissionsAsync: granted,
    requestPermissionsAsync: granted,
    scheduleNotificationAsync: async (request) => scheduled.push(request),
    getAllScheduledNotificationsAsync: async () => [...scheduled],
    cancelAllScheduledNotificationsAsync: async () => scheduled.splice(0),
  }
})
