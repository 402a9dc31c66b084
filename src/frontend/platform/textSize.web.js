/** A browser follows the reader's text size only for relative units. */
export function textSize (points, largestScale) {
  const relative = `${points / 16}rem`
  return largestScale ? `min(${relative}, ${points * largestScale}px)` : relative
}
