import Constants from "expo-constants"
import { Platform } from "react-native"

declare global {
  /** Set by end-to-end tests, each of which starts its own server. */
  var testApiUrl: string | undefined
}

/** Returns the dev server's address on the host that served this bundle. */
export function getDevApiUrl(): string {
  const host =
    Platform.OS === "web" ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0]
  return globalThis.testApiUrl ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`
}
