import { registerRootComponent } from "expo"
import { deviceAdapters } from "@/adapters/device/device-adapters"
import { App } from "@/app"

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "")
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built")

registerRootComponent(() => <App apiUrl={apiUrl} adapters={deviceAdapters} />)
