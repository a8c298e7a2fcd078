import { registerRootComponent } from "expo"
import { type ReactNode, useEffect, useState } from "react"
import { Platform } from "react-native"
import type { Adapters } from "@/adapters/adapters"
import { App } from "@/app"
import { getDevApiUrl } from "./api-url"
import { TestLoginPicker } from "./test-login-picker"

/** Imports only the platform's own set, because device modules cannot load in a browser. */
async function loadAdapters(): Promise<Adapters> {
  if (Platform.OS === "web") return (await import("./browser/browser-adapters")).browserAdapters
  return (await import("@/adapters/device/device-adapters")).deviceAdapters
}

function DevApp(): ReactNode {
  const [adapters, setAdapters] = useState<Adapters>()
  useEffect(() => void loadAdapters().then(setAdapters), [])
  if (!adapters) return null
  return (
    <App apiUrl={getDevApiUrl()} adapters={adapters}>
      <TestLoginPicker />
    </App>
  )
}

registerRootComponent(DevApp)
