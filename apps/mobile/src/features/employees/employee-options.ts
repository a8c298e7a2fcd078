import type { Employee } from "@/api/schema"
import type { OptionSource } from "@/components/ui/select-sheet"
import { formatCount, joinCaption } from "@/lib/text"
import { defineEmployeeListQuery } from "./employee-queries"

export const assigneeOptions: OptionSource<Employee> = {
  defineQuery: (q) => defineEmployeeListQuery({ q, active: true }),
  toOption: ({ id, fullName, position, openTaskCount = 0 }) => ({
    id,
    label: fullName,
    caption: joinCaption(position, formatCount(openTaskCount, "open task")),
  }),
  emptyState: {
    icon: "people-outline",
    title: "No employees yet",
    message: "Register your team under More, Employees.",
  },
}
