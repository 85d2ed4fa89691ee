/** Joins the truthy `labels` into one screen reader text. */
export function joinLabels(...labels) {
  return labels.filter(Boolean).join(', ');
}
