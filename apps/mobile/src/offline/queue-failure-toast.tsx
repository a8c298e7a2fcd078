import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useToaster } from "@/components/ui/toast"
import { joinCaption } from "@/lib/text"
import { useQueueListener } from "./use-queue"

/** Shows a toast that opens the Sync screen whenever an entry fails. */
export function QueueFailureToast(): ReactNode {
  const navigation = useNavigation()
  const { showToast } = useToaster()
  useQueueListener(({ type, entry }) => {
    if (type !== "failed") return
    showToast({
      icon: "alert",
      tint: "danger",
      title: "A change was not sent",
      message: joinCaption(entry.failureReason, entry.title),
      onPress: () => navigation.navigate("Sync"),
    })
  })
  return null
}
