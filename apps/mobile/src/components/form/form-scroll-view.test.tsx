import { render, waitFor } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { FieldFrame } from "./field-frame"
import { FormScrollView } from "./form-scroll-view"

function renderRefusedForm({ formError, fieldError }: { formError?: string; fieldError?: string }) {
  const form = {
    submitForm: jest.fn(),
    isSubmitting: false,
    hasUnsavedChanges: true,
    errorMessage: formError,
    failureCount: 1,
  }
  render(
    <FormScrollView form={form}>
      <FieldFrame label="Title" error={fieldError} />
    </FormScrollView>,
  )
}

async function expectAnnouncement(text: string) {
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(text),
  )
}

test("a screen reader hears a field's error with its label", async () => {
  renderRefusedForm({ fieldError: "Fill this in." })

  await expectAnnouncement("Title: Fill this in.")
})

test("a screen reader hears an error that belongs to no field", async () => {
  renderRefusedForm({ formError: "This needs connection." })

  await expectAnnouncement("This needs connection.")
})
