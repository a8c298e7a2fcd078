import { screen, within } from "@testing-library/react-native"
import { FieldFrame } from "@/components/form/field-frame"

/** Waits for `message`, and checks that the field with `label` shows it. */
export async function expectFieldError(label: string, message: string | RegExp): Promise<void> {
  await screen.findByText(message)
  const field = screen.UNSAFE_getAllByType(FieldFrame).find(({ props }) => props.label === label)
  expect(within(field).getByText(message)).toBeOnTheScreen()
}
