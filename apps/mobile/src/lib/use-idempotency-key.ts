import { randomUUID } from "expo-crypto"
import { useState } from "react"

/** Returns one key per mounted form, so that saving again after a lost response creates no second record. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(() => randomUUID())
  return idempotencyKey
}
