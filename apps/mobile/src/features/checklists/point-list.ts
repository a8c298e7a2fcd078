// The value of a form's points field, and the operations on it.
import { randomUUID } from "expo-crypto"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { ChecklistPointInput, ChecklistTemplate } from "@/api/schema"
import { countCharacters } from "@/lib/text"

const MAX_POINT_COUNT = INPUT_LIMITS.ChecklistInput.points.maxItems
const MAX_LABEL_LENGTH = INPUT_LIMITS.ChecklistPointInput.label.maxLength

/** `isFromTemplate` is true until the label is edited. */
export type PointItem = ChecklistPointInput & { key: string; isFromTemplate?: boolean }

export type PointList = {
  items: PointItem[]
  /** The text of the next point, which is saved even if it was never added. */
  newLabel: string
  template: Pick<ChecklistTemplate, "id" | "name"> | null
}

/** Keys include `version`, so that rows show the labels of a refetched record. */
export function createPointList(points: ChecklistPointInput[], version: number): PointList {
  const items = points.map(({ id, label }, index) => ({ id, label, key: `${version}:${index}` }))
  return { items, newLabel: "", template: null }
}

/** Adds one point per line of `text`, and clears `newLabel`. */
export function appendPoints(list: PointList, text: string): PointList {
  const labels = text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
  const addedItems = labels.map((label) => ({ key: randomUUID(), label }))
  return { ...list, items: [...list.items, ...addedItems], newLabel: "" }
}

/** Replaces the points of the previous template, and keeps the typed and edited ones. */
export function applyTemplate(list: PointList, template: ChecklistTemplate | null): PointList {
  const copiedItems = (template?.points ?? []).map((label) => ({
    key: randomUUID(),
    label,
    isFromTemplate: true,
  }))
  return {
    ...list,
    items: [...copiedItems, ...list.items.filter(({ isFromTemplate }) => !isFromTemplate)],
    template: template && { id: template.id, name: template.name },
  }
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items]
  reordered.splice(Math.max(toIndex, 0), 0, ...reordered.splice(fromIndex, 1))
  return reordered
}

/** The points to save, without blank ones. */
export const pointListSchema = z
  .custom<PointList>()
  .transform((list): ChecklistPointInput[] =>
    [...list.items, { id: undefined, label: list.newLabel }]
      .map(({ id, label }) => ({ id, label: label.replace(/\s+/g, " ").trim() }))
      .filter(({ label }) => label !== ""),
  )
  .refine((points) => points.length > 0, "Add at least one point.")
  .refine((points) => points.length <= MAX_POINT_COUNT, `Use at most ${MAX_POINT_COUNT} points.`)
  .superRefine((points, context) => {
    const index = points.findIndex(({ label }) => countCharacters(label) > MAX_LABEL_LENGTH)
    if (index >= 0)
      context.addIssue({
        code: "custom",
        message: `Shorten point ${index + 1} to ${MAX_LABEL_LENGTH} characters.`,
      })
  })

export function getLabels(points: ChecklistPointInput[]): string[] {
  return points.map(({ label }) => label)
}
