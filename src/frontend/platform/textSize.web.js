/** A browser follows the reader's text size only for relative units. */
export const textSize = points => `${points / 16}rem`
