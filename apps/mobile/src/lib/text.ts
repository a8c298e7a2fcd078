/** Formats a count with its noun or phrase, such as "1 store" or "3 stores". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** Formats a count above `maxCount` as "99+". */
export function formatLimitedCount(count: number, maxCount: number): string {
  return count > maxCount ? `${maxCount}+` : String(count)
}

/** Formats as "#214"; a ticket in the mutation queue has no number yet. */
export function formatTicketNumber({ number }: { number?: number }): string {
  return number === undefined ? "" : `#${number}`
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ")
}

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join("")
    .toUpperCase()
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\p{M}\s./-]/gu, "")
    .toLowerCase()
}

/** Reports whether `text` contains `searchTerm`, ignoring case, accents and separators. */
export function includesText(text: string, searchTerm: string): boolean {
  return foldText(text).includes(foldText(searchTerm))
}
