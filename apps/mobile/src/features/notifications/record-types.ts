import type { RecordType } from "@/api/schema"
import type { IconName } from "@/components/ui/icon"
import type { RouteParams } from "@/lib/routes"

export const RECORD_ICONS: Record<RecordType, IconName> = {
  ticket: "construct-outline",
  task: "checkbox-outline",
  event: "calendar-outline",
  checklist: "clipboard-outline",
  contract: "document-text-outline",
  inventory_item: "cube-outline",
  conversation: "chatbubble-outline",
}

type RecordRoute = {
  [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] }
}[keyof RouteParams]

/** Returns the record's route, or undefined when a link carries an unknown `recordType`. */
export function getRecordRoute(recordType: RecordType, recordId: string): RecordRoute | undefined {
  switch (recordType) {
    case "ticket":
      return { name: "Ticket", params: { ticketId: recordId } }
    case "task":
      return { name: "Task", params: { taskId: recordId } }
    case "event":
      return { name: "Event", params: { eventId: recordId } }
    case "checklist":
      return { name: "Checklist", params: { checklistId: recordId } }
    case "contract":
      return { name: "Contract", params: { contractId: recordId } }
    case "inventory_item":
      return { name: "InventoryItem", params: { itemId: recordId } }
    case "conversation":
      return { name: "Conversation", params: { conversationId: recordId } }
  }
}
