import { Platform } from "react-native"
import Constants from "expo-constants"

const DEVELOPMENT_PORT = 3000

function defaultAddress(): string {
  if (!__DEV__) {
    if (Platform.OS === "web") return location.origin
    throw new Error("This app was built without EXPO_PUBLIC_API_URL, the address of its server.")
  }
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1"
  return `http://${host}:${DEVELOPMENT_PORT}`
}

/** A phone build names its server. The web build talks to the server that it came from. */
export const SERVER_ADDRESS =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") || defaultAddress()
