import type { Partner } from "@/api/schema"
import type { OptionSource } from "@/components/ui/select-sheet"
import { definePartnerListQuery } from "./partner-queries"

export const partnerOptions: OptionSource<Partner> = {
  defineQuery: (q) => definePartnerListQuery({ q }),
  toOption: ({ id, companyName, unitCodes }) => ({
    id,
    label: companyName,
    caption: unitCodes.join(", ") || "No unit",
  }),
  emptyState: {
    icon: "storefront-outline",
    title: "No partners yet",
    message: "Stores appear here once an administrator adds them.",
  },
}
