/** A browser clears a site's secrets together with its records. */
export async function onFreshInstall () {}
