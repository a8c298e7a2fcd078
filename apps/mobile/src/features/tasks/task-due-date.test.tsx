/** @jest-environment <rootDir>/test/tokyo-environment.js */
import { createClient, renderApp } from "@test/render-app"
import { createTask } from "@test/ticket-fixtures"
import { expectText } from "@test/user-actions"
import { screen } from "@testing-library/react-native"
import { useNow } from "@/lib/use-now"

jest.mock("@/lib/use-now")

async function openTaskAt(instant: string) {
  const now = new Date(instant)
  expect(now.getTimezoneOffset()).toBe(-9 * 60)
  jest.mocked(useNow).mockReturnValue(now)
  const task = await createTask(await createClient("admin"), null, { dueDate: "2027-03-10" })
  await renderApp("employee1", `/tasks/${task.id}`)
}

test("a phone in Tokyo shows a task due 10 March as due until the center's midnight", async () => {
  await openTaskAt("2027-03-11T05:30:00Z")

  await expectText("Wednesday 10 March")
  await expectText("Due today")
  expect(screen.queryByText(/overdue/)).toBeNull()
})

test("a phone in Tokyo shows a task due 10 March as overdue from the center's midnight", async () => {
  await openTaskAt("2027-03-11T06:00:00Z")

  await expectText("Wednesday 10 March")
  await expectText("1 day overdue")
})
