import type { AppPage } from "./app-page"

/** Opens New ticket from a tab screen and enters its title. */
export async function startTicket(app: AppPage, title: string) {
  await app.pressButton("Create")
  await app.page.getByRole("dialog").getByText("New ticket", { exact: true }).click()
  await app.fillField("Title", title)
}
