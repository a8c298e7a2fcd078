import type { ScreenDefinition } from "@/lib/routes"
import { TicketCommentScreen } from "./ticket-comment-screen"
import { TicketConversionScreen } from "./ticket-conversion-screen"
import { TicketEditScreen } from "./ticket-edit-screen"
import { TicketFormScreen } from "./ticket-form-screen"
import { TicketReasonScreen } from "./ticket-reason-screen"
import { TicketScreen } from "./ticket-screen"
import { TicketsScreen } from "./tickets-screen"

export const ticketScreens: ScreenDefinition[] = [
  { name: "Tickets", component: TicketsScreen },
  { name: "Ticket", component: TicketScreen },
  { name: "TicketForm", component: TicketFormScreen, isForm: true },
  { name: "TicketComment", component: TicketCommentScreen, isForm: true },
  { name: "TicketConversion", component: TicketConversionScreen, isForm: true, roles: ["admin"] },
  { name: "TicketEdit", component: TicketEditScreen, isForm: true, roles: ["admin"] },
  {
    name: "TicketReason",
    component: TicketReasonScreen,
    isForm: true,
    roles: ["admin", "partner"],
  },
]
