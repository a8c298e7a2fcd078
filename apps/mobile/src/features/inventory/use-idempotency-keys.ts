import { randomUUID } from "expo-crypto"
import { useState } from "react"

/** Returns a function that gives equal values the same key while the component is mounted. */
export function useIdempotencyKeys(): (values: object) => string {
  const [keysByValues] = useState(() => new Map<string, string>())
  return (values) => {
    const serializedValues = JSON.stringify(values)
    const key = keysByValues.get(serializedValues) ?? randomUUID()
    keysByValues.set(serializedValues, key)
    return key
  }
}
