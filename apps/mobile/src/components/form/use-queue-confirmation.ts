import { useIsOnline } from "@/offline/connectivity"

/** Returns the confirmation for a queued write: `onlineConfirmation`, or that it is sent later. */
export function useQueueConfirmation(onlineConfirmation: string): string {
  return useIsOnline() ? onlineConfirmation : "Saved. It is sent when you are back online."
}
