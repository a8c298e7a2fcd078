import type { RefObject } from "react"
import { createRequiredContext } from "./required-context"
import type { RouteParams } from "./routes"

export type DeferredRouteRef = RefObject<{ name: keyof RouteParams; params?: object } | null>

/** Holds a route that opens once a sign-in or sign-out has mounted the stack that has it. */
export const [DeferredRouteContext, useDeferredRouteRef] =
  createRequiredContext<DeferredRouteRef>("DeferredRouteContext")
