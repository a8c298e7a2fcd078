import { useRef } from "react"
import { type ApiScope, useApiMutation } from "@/api/queries"
import type { ApiCall } from "@/api/transport"
import { useToaster } from "./toast"

export type ApiAction<Variables, Data> = {
  runAction: (variables: Variables, onSuccess?: (data: Data) => void) => Promise<void>
  isPending: boolean
}

/** A write outside a form: it runs once at a time, and a toast confirms it or explains its failure. */
export function useApiAction<Data, Variables = void>(
  sendWrite: (scope: ApiScope, variables: Variables) => ApiCall<Data>,
  confirmation: string,
): ApiAction<Variables, Data> {
  const { mutateAsync, isPending } = useApiMutation(sendWrite)
  const { showConfirmation, showError } = useToaster()
  const isRunning = useRef(false)

  async function runAction(variables: Variables, onSuccess?: (data: Data) => void): Promise<void> {
    if (isRunning.current) return
    isRunning.current = true
    try {
      const data = await mutateAsync(variables)
      showConfirmation(confirmation)
      onSuccess?.(data)
    } catch (error) {
      showError(error)
    } finally {
      isRunning.current = false
    }
  }

  return { runAction, isPending }
}
