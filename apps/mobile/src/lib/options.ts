import type { SelectOption } from "./field-schemas"

/** Lists a table's entries in order as chip or tab options, each with its key as `value`. */
export function toChoiceOptions<Value extends string, Entry extends { label: string }>(
  entriesByValue: Record<Value, Entry>,
): (Entry & { value: Value })[] {
  const values = Object.keys(entriesByValue) as Value[]
  return values.map((value) => ({ ...entriesByValue[value], value }))
}

/** Returns the SelectField value for a record's nullable reference. */
export function toSelectOption(id: string | null, label: string | null): SelectOption | null {
  return id ? { id, label: label ?? "" } : null
}
