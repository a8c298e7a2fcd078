import { type Context, createContext, useContext } from "react"

/** Creates a context with a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null)

  // biome-ignore lint/correctness/noComponentHookFactories: every caller runs once, at module level.
  function useRequiredContext(): Value {
    const value = useContext(context)
    if (value === null) throw new Error(`${name} has no provider above this component`)
    return value
  }

  return [context, useRequiredContext]
}
