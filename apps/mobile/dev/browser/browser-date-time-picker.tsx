import { type ReactNode, useState } from "react"
import type { DateTimePickerProps } from "@/adapters/date-time-picker"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useThemeName } from "@/theme/use-palette"

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [draft, setDraft] = useState(value)
  const colorScheme = useThemeName()
  return (
    <Sheet disclosure={{ isOpen: true, close: onDismiss }} title={title}>
      <input
        type={mode}
        aria-label={`Choose a ${mode}`}
        defaultValue={value}
        onChange={(event) => setDraft(event.target.value)}
        className="mb-4 rounded-photo bg-surface p-4 font-medium text-body text-foreground"
        style={{ colorScheme }}
      />
      <Button label="Done" isDisabled={draft === ""} onPress={() => onConfirm(draft)} />
    </Sheet>
  )
}
