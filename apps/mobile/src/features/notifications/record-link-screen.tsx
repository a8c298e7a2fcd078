import { CommonActions, StackActions, useNavigationState } from "@react-navigation/native"
import { type ReactNode, useCallback, useEffect, useMemo } from "react"
import { ScrollView } from "react-native"
import { useCurrentCenter, useCurrentUser, useSession } from "@/api/session-context"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { Skeleton } from "@/components/ui/skeleton"
import type { ScreenProps } from "@/lib/routes"
import { getRecordRoute } from "./record-types"

/** The target of e-mail links: it switches to the record's center and replaces itself with the record. */
export function RecordLinkScreen({ navigation, route }: ScreenProps<"RecordLink">): ReactNode {
  const { centerId, recordType, recordId } = route.params
  const { selectCenter } = useSession()
  const { centers, email } = useCurrentUser()
  const center = centers.find(({ id }) => id === centerId)
  const isCurrentCenter = useCurrentCenter().id === centerId
  const recordRoute = useMemo(() => getRecordRoute(recordType, recordId), [recordType, recordId])
  const isRouteAllowed = useNavigationState(({ routeNames }) =>
    routeNames.some((name) => name === recordRoute?.name),
  )
  const hasOtherScreens = useNavigationState(({ routes }) => routes.length > 2)
  const canOpen = center !== undefined && isRouteAllowed

  // Other screens belong to the previous center. A form with unsaved changes can refuse to close.
  const closeOtherScreens = useCallback((): void => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }, index) => index === 0 || key === route.key)
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
    })
  }, [navigation, route.key])

  useEffect(() => {
    if (!canOpen || isCurrentCenter) return
    if (hasOtherScreens) closeOtherScreens()
    else selectCenter(centerId)
  }, [canOpen, isCurrentCenter, hasOtherScreens, closeOtherScreens, selectCenter, centerId])

  useEffect(() => {
    if (!canOpen || !isCurrentCenter || !recordRoute) return
    navigation.dispatch(StackActions.replace(recordRoute.name, recordRoute.params))
  }, [canOpen, isCurrentCenter, recordRoute, navigation])

  function renderContent(): ReactNode {
    if (!canOpen) {
      return (
        <EmptyState
          icon="link-outline"
          tint="muted"
          title="This link does not open here"
          message={`You are signed in as ${email}. The link may be incomplete, or meant for another account.`}
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )
    }
    if (isCurrentCenter || !hasOtherScreens) return <Skeleton hasHeading />
    return (
      <EmptyState
        icon="business-outline"
        title={`This is in ${center.name}`}
        message="Switching center closes what you have open."
        action={{ label: "Switch center", onPress: closeOtherScreens }}
      />
    )
  }

  return (
    <Screen title="Open link">
      <ScrollView contentContainerClassName="px-page">{renderContent()}</ScrollView>
    </Screen>
  )
}
