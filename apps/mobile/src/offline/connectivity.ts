import NetInfo from "@react-native-community/netinfo"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { sendRequest } from "@/api/transport"

const PROBE_INTERVAL_MS = 3_000
const PROBE_TIMEOUT_MS = 8_000

/**
 * Keeps onlineManager and focusManager current, and returns the function that stops doing so.
 * "Online" means that the server answers; every request updates it, and a probe runs while it is false.
 */
export function monitorConnectivity(apiUrl: string): () => void {
  let isProbing = false

  async function probeServer(): Promise<void> {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused()) return
    isProbing = true
    // sendRequest records the outcome.
    await sendRequest(`${apiUrl}/healthz`, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() => undefined)
    isProbing = false
  }

  // NetInfo reports only the link here; its own reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false })
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false)
    else void probeServer()
  })
  const appStateSubscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  )
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS)

  return () => {
    unsubscribeNetInfo()
    appStateSubscription.remove()
    clearInterval(probeTimer)
  }
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}

/** Calls `listener` on each reconnect and each return to the foreground, and returns the function that stops it. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener())
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener())
  return () => {
    unsubscribeOnline()
    unsubscribeFocus()
  }
}
