// Each action waits for its control. A string matches a whole label or a whole text inside the control.
import { fireEvent, screen } from "@testing-library/react-native"
import type { LoginInput } from "@/api/schema"

type TextMatch = string | RegExp

/** Presses a button, or the row with that title. */
export async function pressButton(name: TextMatch): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }))
}

export async function selectTab(name: TextMatch): Promise<void> {
  fireEvent.press(await screen.findByRole("tab", { name }))
}

export async function selectChoice(name: TextMatch): Promise<void> {
  fireEvent.press(await screen.findByRole("radio", { name }))
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), "valueChange", value)
}

export async function selectOption(fieldLabel: string, optionName: TextMatch): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`))
  await selectChoice(optionName)
}

/** Sets a DateTimeField to YYYY-MM-DD or HH:mm. */
export async function pickDateTime(fieldLabel: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`))
  fireEvent.changeText(await screen.findByTestId("date-time-picker"), value)
}

export async function expectText(text: TextMatch): Promise<void> {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen()
}

export async function signIn({ email, password }: LoginInput): Promise<void> {
  await fillField("E-mail", email)
  await fillField("Password", password)
  await pressButton("Sign in")
}
