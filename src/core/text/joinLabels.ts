/** Joins the non-empty `labels` with the app's separator: "12:40 | Lunch | Me". */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' | ');
}
