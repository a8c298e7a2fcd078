import type { LinkingOptions, PathConfigMap } from "@react-navigation/native"
import * as Linking from "expo-linking"
import type { RouteParams } from "@/lib/routes"

const PATHS: PathConfigMap<RouteParams> = {
  Tabs: {
    screens: {
      HomeTab: "",
      TicketsTab: "tickets",
      TasksTab: "tasks",
      EventsTab: "calendar",
      MoreTab: "more",
    },
  },
  RecordLink: "centers/:centerId/:recordType/:recordId",
  Events: "events",
  Event: "events/:eventId",
  Ticket: "tickets/:ticketId",
  Task: "tasks/:taskId",
  Checklists: "checklists",
  Checklist: "checklists/:checklistId",
  Contracts: "contracts",
  Contract: "contracts/:contractId",
  Inventory: "inventory",
  InventoryItem: "inventory/:itemId",
  Messages: "messages",
  Conversation: "messages/:conversationId",
  Notifications: "notifications",
  Partners: "partners",
  PremisesList: "premises",
  Employees: "employees",
  Centers: "centers",
  Profile: "profile",
  Sync: "sync",
}

function createLinking(paths: PathConfigMap<RouteParams>): LinkingOptions<RouteParams> {
  return {
    prefixes: ["loggia://", Linking.createURL("/")],
    config: { initialRouteName: "Tabs", screens: { ...PATHS, ...paths } },
  }
}

// The stacks share no route name, because a shared route would stay open across a sign-in.
export const signedOutLinking = createLinking({ SetPassword: "set-password" })
export const signedInLinking = createLinking({ AccountLink: "set-password" })
