/** Props of a picker that is shown for as long as it is mounted. */
export type DateTimePickerProps = {
  title: string
  mode: "date" | "time"
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string
  timeZone: string
  onConfirm: (value: string) => void
  onDismiss: () => void
}
