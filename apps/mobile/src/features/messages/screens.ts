import type { ScreenDefinition } from "@/lib/routes"
import { ConversationScreen } from "./conversation-screen"
import { MessagesScreen } from "./messages-screen"

export const messageScreens: ScreenDefinition[] = [
  { name: "Messages", component: MessagesScreen },
  { name: "Conversation", component: ConversationScreen },
]
