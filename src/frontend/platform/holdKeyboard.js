/** The app moves the keyboard's focus only in a browser. */
export const holdKeyboard = undefined
