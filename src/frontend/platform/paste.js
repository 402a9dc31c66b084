/** Phones give no event for a paste. Any line breaks that a field keeps arrive with its text. */
export const listenForPastedLines = () => () => {}
