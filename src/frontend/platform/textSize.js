/** A phone scales text to the reader's setting by itself. */
export const textSize = points => points
