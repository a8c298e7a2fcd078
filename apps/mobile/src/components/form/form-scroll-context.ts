import { type ComponentRef, createContext } from "react"
import type { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import type { AnimatedRef } from "react-native-reanimated"

export type FormScrollInstance = ComponentRef<typeof KeyboardAwareScrollView>

/** The enclosing form's scroll view, for a field that scrolls it during a drag. */
export const FormScrollContext = createContext<AnimatedRef<FormScrollInstance> | undefined>(
  undefined,
)
