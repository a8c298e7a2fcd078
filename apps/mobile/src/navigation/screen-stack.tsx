import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack"
import type { ComponentType, ReactNode } from "react"
import { useReducedMotion } from "react-native-reanimated"
import { SheetHost } from "@/components/ui/sheet-host"
import type { RouteParams, ScreenDefinition } from "@/lib/routes"

const Stack = createNativeStackNavigator<RouteParams>()

// Forms are cards, not native modals, so that sheets and toasts in the root view can cover them.
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false,
}

export function ScreenStack({ screens }: { screens: ScreenDefinition[] }): ReactNode {
  const isMotionReduced = useReducedMotion()
  return (
    <SheetHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map(({ name, component, isForm }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{ ...(isForm && FORM_OPTIONS), ...(isMotionReduced && { animation: "fade" }) }}
          />
        ))}
      </Stack.Navigator>
    </SheetHost>
  )
}
