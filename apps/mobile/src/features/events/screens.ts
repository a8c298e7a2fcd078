import type { ScreenDefinition } from "@/lib/routes"
import { AttendeesScreen } from "./attendees-screen"
import { EventFormScreen } from "./event-form-screen"
import { EventScreen } from "./event-screen"
import { EventsScreen } from "./events-screen"

export const eventScreens: ScreenDefinition[] = [
  { name: "Events", component: EventsScreen },
  { name: "Event", component: EventScreen },
  { name: "EventForm", component: EventFormScreen, isForm: true, roles: ["admin"] },
  { name: "Attendees", component: AttendeesScreen, roles: ["admin"] },
]
