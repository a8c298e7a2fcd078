import type { ReactNode } from "react"
import { Screen } from "@/components/ui/screen"

export function TasksScreen(): ReactNode {
  return <Screen title="Tasks" />
}
