import { expect, type Locator, type Page } from "@playwright/test"

type TextMatch = string | RegExp

/** Drives the app as a user does. A string matches a whole label; screens under the top one are ignored. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly apiUrl: string,
  ) {}

  getText(text: TextMatch): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getButton(name: TextMatch): Locator {
    return this.page.getByRole("button", { name, exact: true })
  }

  /** Returns the tappable row that contains `text`. */
  getRow(text: TextMatch): Locator {
    return this.page.getByRole("button").filter({ hasText: text })
  }

  getField(label: string): Locator {
    return this.page.getByRole("textbox", { name: label, exact: true })
  }

  async pressButton(name: TextMatch) {
    await this.getButton(name).click()
  }

  async pressRow(text: TextMatch) {
    await this.getRow(text).first().click()
  }

  async selectTab(name: TextMatch) {
    await this.page.getByRole("tab", { name }).click()
  }

  async selectChoice(name: TextMatch) {
    await this.page.getByRole("radio", { name }).click()
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text)
  }

  async selectOption(fieldLabel: string, optionName: TextMatch) {
    await this.pressButton(new RegExp(`^${fieldLabel}:`))
    await this.selectChoice(optionName)
  }

  /** Sets a DateTimeField to YYYY-MM-DD or HH:mm. */
  async pickDateTime(fieldLabel: string, value: string) {
    await this.pressButton(new RegExp(`^${fieldLabel}:`))
    await this.page.getByLabel(/^Choose a (date|time)$/).fill(value)
    await this.pressButton("Done")
  }

  async expectText(text: TextMatch) {
    await expect(this.getText(text).first()).toBeVisible()
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.fillField("E-mail", email)
    await this.fillField("Password", password)
    await this.pressButton("Sign in")
    await expect(this.page.getByRole("tab", { name: "Home" })).toBeVisible()
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.context().setOffline(isOn)
  }

  /** Fails the app's HTTP requests while the app itself can still be restarted. */
  async setServerReachable(isReachable: boolean) {
    const pattern = `${this.apiUrl}/**`
    await (isReachable
      ? this.page.unroute(pattern)
      : this.page.route(pattern, (route) => route.abort()))
  }
}
