/** Where the app's server is. Without the setting, a development build looks on its own machine. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '')
