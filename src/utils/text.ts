/** Joins the non-empty `parts` into one line of metadata: "290 m · 3 events". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
