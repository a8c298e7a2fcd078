import { getStateFromPath, type LinkingOptions, type PathConfigMap } from "@react-navigation/native"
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
    // The default drops the link of a cold start when the system takes over 150 ms to report it.
    getInitialURL: Linking.getInitialURL,
    config: { initialRouteName: "Tabs", screens: { ...PATHS, ...paths } },
  }
}

// The stacks share no route name, because a shared route would stay open across a sign-in.
export const signedInLinking = createLinking({ AccountLink: "set-password" })

/** A link to a record cannot open before sign-in, so its params go to `deferRecordLink`. */
export function createSignedOutLinking(
  deferRecordLink: (params: RouteParams["RecordLink"]) => void,
): LinkingOptions<RouteParams> {
  return {
    ...createLinking({ SetPassword: "set-password" }),
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config)
      const route = state?.routes.at(-1)
      if (route?.name === "RecordLink") deferRecordLink(route.params as RouteParams["RecordLink"])
      return route?.name === "SetPassword" ? state : undefined
    },
  }
}
