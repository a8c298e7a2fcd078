import { CommonActions, useNavigation } from "@react-navigation/native"
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack"
import { type ComponentType, type ReactNode, useEffect } from "react"
import { useReducedMotion } from "react-native-reanimated"
import { SheetHost } from "@/components/ui/sheet-host"
import { useDeferredRouteRef } from "@/lib/deferred-route"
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
  const navigation = useNavigation()
  const deferredRouteRef = useDeferredRouteRef()

  useEffect(() => {
    const route = deferredRouteRef.current
    if (!route || !screens.some(({ name }) => name === route.name)) return
    deferredRouteRef.current = null
    navigation.dispatch(CommonActions.navigate(route.name, route.params))
  }, [deferredRouteRef, navigation, screens])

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
