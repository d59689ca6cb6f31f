/** "Serie A · 8 gen". Skips the labels that are absent, empty or `false`. */
export function joinLabels(
  labels: (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return labels.filter(Boolean).join(separator);
}
