import type { ReactNode } from "react"
import { Screen } from "@/components/ui/screen"

export function TicketsScreen(): ReactNode {
  return <Screen title="Tickets" />
}
