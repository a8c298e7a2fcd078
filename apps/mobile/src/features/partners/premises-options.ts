import { MAX_PAGE_SIZE } from "@/api/queries"
import type { Premises } from "@/api/schema"
import type { OptionSource } from "@/components/ui/select-sheet"
import { joinCaption } from "@/lib/text"
import { formatFloor } from "./premises-format"
import { definePremisesListQuery } from "./premises-queries"

export const premisesOptions: OptionSource<Premises> = {
  defineQuery: (q) => definePremisesListQuery({ q, limit: MAX_PAGE_SIZE }),
  toOption: ({ id, unitCode, floor, partnerName }) => ({
    id,
    label: joinCaption(unitCode, formatFloor(floor)),
    caption: partnerName ?? "Vacant",
  }),
  emptyState: {
    icon: "key-outline",
    title: "No premises yet",
    message: "Units appear here once an administrator adds them.",
  },
}
