import { QueryClientProvider } from "@tanstack/react-query"
import { type PropsWithChildren, type ReactNode, useState } from "react"
import { createQueryClient } from "./query-client"

/** Provides the signed-in user's query cache. */
export function OfflineProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient)
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
