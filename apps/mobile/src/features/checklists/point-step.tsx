import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { FieldFrame } from "@/components/form/field-frame"
import { PhotoPicker } from "@/components/photos/photo-picker"
import { Icon } from "@/components/ui/icon"
import { RecordHeading } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { POINT_RESULTS } from "./checklist-labels"
import { isPending, lacksObservation, MIN_OBSERVATION_LENGTH } from "./checklist-rules"
import type { PointView } from "./checklist-view"
import type { PointChange } from "./use-checklist-run"
import { WrappingInput } from "./wrapping-input"

const OBSERVATION_MESSAGE = `Describe the problem in at least ${MIN_OBSERVATION_LENGTH} characters.`

const RESULT_CHOICES = [
  {
    result: "passed",
    restingIcon: "checkmark-circle-outline",
    selectedClasses: "border-success bg-success/10",
  },
  {
    result: "not_passed",
    restingIcon: "close-circle-outline",
    selectedClasses: "border-danger bg-danger/10",
  },
] as const

type PointStepProps = {
  point: PointView
  pointCount: number
  /** Shows what the point lacks. */
  isHighlighted: boolean
  onChange: (change: PointChange) => void
}

function ResultChoices({ point, onChange }: Pick<PointStepProps, "point" | "onChange">): ReactNode {
  return (
    <View role="radiogroup" aria-label="Result" className="flex-row gap-3 py-3">
      {RESULT_CHOICES.map(({ result, restingIcon, selectedClasses }) => {
        const { label, icon, tone } = POINT_RESULTS[result]
        const isSelected = point.result === result
        return (
          <Pressable
            key={result}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange({ result })}
            className={cx(
              "min-h-[96px] flex-1 items-center justify-center gap-1 rounded-button border p-3 active:opacity-60",
              isSelected ? selectedClasses : "border-border bg-background",
            )}
          >
            <Icon
              name={isSelected ? icon : restingIcon}
              size={28}
              tone={isSelected ? tone : "default"}
            />
            <Text variant="bodyStrong" tone={isSelected ? tone : "default"} className="text-center">
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

/** The result, observation and photos of one point. */
export function PointStep({
  point,
  pointCount,
  isHighlighted,
  onChange,
}: PointStepProps): ReactNode {
  const isObservationInvalid = isHighlighted && lacksObservation(point)
  return (
    <View className="px-page pb-6 pt-1">
      <RecordHeading overline={`Point ${point.order} of ${pointCount}`} title={point.label} />
      <ResultChoices point={point} onChange={onChange} />
      {isHighlighted && isPending(point) && (
        <Text role="alert" variant="caption" tone="danger" className="mb-2">
          Mark this point before you finish.
        </Text>
      )}
      <FieldFrame
        label="Observation"
        error={isObservationInvalid ? OBSERVATION_MESSAGE : undefined}
      >
        <WrappingInput
          aria-label="Observation"
          value={point.observation}
          onChangeText={(observation) => onChange({ observation })}
          placeholder={point.result === "not_passed" ? "What did you find?" : "Anything to note?"}
          maxLength={INPUT_LIMITS.PointResultInput.observation.maxLength}
          isInvalid={isObservationInvalid}
          className="min-h-[76px]"
        />
      </FieldFrame>
      <PhotoPicker value={point.photos} onChange={(photos) => onChange({ photos })} />
    </View>
  )
}
