/** A phone types a PIN on the app's own keypad alone. */
export const watchDigitKeys = () => () => {}
