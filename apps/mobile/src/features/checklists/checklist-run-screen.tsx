import { StackActions, useFocusEffect, useNavigation } from "@react-navigation/native"
import { type ReactNode, useCallback, useState } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useCurrentUser } from "@/api/session-context"
import { DiscardGuard } from "@/components/form/form-screen"
import { FormErrorBanner, FormScrollView } from "@/components/form/form-scroll-view"
import { Button, IconButton } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { OfflineBanner } from "@/components/ui/offline-banner"
import { getVisibleData, QueryFallback } from "@/components/ui/query-states"
import { HeaderTextButton, Screen, ScreenFooter } from "@/components/ui/screen"
import type { ScreenProps } from "@/lib/routes"
import { useDisclosure } from "@/lib/use-disclosure"
import { formatChecklistTitle, formatResultCounts } from "./checklist-labels"
import { canRunChecklist, countResults } from "./checklist-rules"
import type { ChecklistView } from "./checklist-view"
import { PointOverviewSheet } from "./point-overview-sheet"
import { PointProgress } from "./point-progress"
import { PointStep } from "./point-step"
import { useChecklist } from "./use-checklist"
import { type ChecklistRun, useChecklistRun } from "./use-checklist-run"

export function ChecklistRunScreen({ route }: ScreenProps<"ChecklistRun">): ReactNode {
  const query = useChecklist(route.params.checklistId)
  const checklist = getVisibleData(query)
  if (checklist) return <RunSteps checklist={checklist} />
  return (
    <Screen title="Handover" isModal>
      <View className="px-page">
        <QueryFallback query={query} hasHeading />
      </View>
    </Screen>
  )
}

/** Returns to the checklist's screen once it is finished or someone else has started it. */
function useExitWhenLocked(checklist: ChecklistView): void {
  const navigation = useNavigation()
  const canRun = canRunChecklist(checklist, useCurrentUser())
  useFocusEffect(
    useCallback(() => {
      if (!canRun)
        navigation.dispatch(StackActions.popTo("Checklist", { checklistId: checklist.id }))
    }, [canRun, navigation, checklist.id]),
  )
}

function RunFooter({
  run: { points, point, selectPoint, submission },
}: {
  run: ChecklistRun
}): ReactNode {
  const index = points.indexOf(point)
  const previousPoint = points[index - 1]
  const nextPoint = points[index + 1]
  return (
    <ScreenFooter>
      <FormErrorBanner form={submission} />
      <View className="flex-row gap-3">
        {previousPoint && (
          <Button
            label="Back"
            variant="secondary"
            onPress={() => selectPoint(previousPoint.id)}
            className="min-w-[32%]"
          />
        )}
        <Button
          label={nextPoint ? "Next point" : "Finish"}
          isBusy={submission.isSubmitting}
          onPress={nextPoint ? () => selectPoint(nextPoint.id) : submission.submitForm}
          className="flex-1"
        />
      </View>
    </ScreenFooter>
  )
}

function RunSteps({ checklist }: { checklist: ChecklistView }): ReactNode {
  const run = useChecklistRun(checklist)
  const overview = useDisclosure()
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const { points, point, submission } = run
  useExitWhenLocked(checklist)

  return (
    <Screen
      title={formatChecklistTitle(checklist)}
      isModal
      actions={
        <View className="flex-row items-center">
          {point !== points.at(-1) && (
            <HeaderTextButton label="Finish" onPress={submission.submitForm} />
          )}
          <IconButton icon="list-outline" label="All points" onPress={overview.open} />
        </View>
      }
    >
      <OfflineBanner dataUpdatedAt={0} />
      <View className="px-page py-2">
        <PointProgress points={points} currentPointId={point.id} />
      </View>
      <FormScrollView
        key={point.id}
        form={submission}
        footerHeight={Math.max(footerHeight - bottom, 0)}
      >
        <PointStep
          point={point}
          pointCount={points.length}
          isHighlighted={run.isHighlighted}
          onChange={run.changePoint}
        />
      </FormScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <RunFooter run={run} />
      </KeyboardStickyView>
      <PointOverviewSheet
        disclosure={overview}
        points={points}
        currentPointId={point.id}
        onSelect={run.selectPoint}
      />
      <ConfirmSheet
        disclosure={run.confirmation}
        title="Finish this checklist?"
        message={`${formatResultCounts(countResults(points))}. After this, nobody can change the results, observations or photos.`}
        confirmLabel="Finish and lock"
        cancelLabel="Keep checking"
        isDestructive={false}
        onConfirm={run.finishChecklist}
      />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  )
}
