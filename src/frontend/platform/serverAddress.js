/** Where the app's server is. Without the setting, a development build looks on its own machine. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '')

/** A phone is not opened from the link that carries local mode's code, so the sign-in screen asks for it. */
export const watchLinkCode = () => () => {}
