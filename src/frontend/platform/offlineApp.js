/** A phone already holds the whole app. */
export function keepAppOffline () {}
