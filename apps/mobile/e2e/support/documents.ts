import type { AppPage } from "./app-page"

/** Presses Add document and picks one file per entry of `contentsByName`. */
export async function addDocuments(app: AppPage, contentsByName: Record<string, string>) {
  const fileChooser = app.page.waitForEvent("filechooser")
  await app.pressButton("Add document")
  await (await fileChooser).setFiles(
    Object.entries(contentsByName).map(([name, text]) => ({
      name,
      mimeType: "application/pdf",
      buffer: Buffer.from(text),
    })),
  )
}
