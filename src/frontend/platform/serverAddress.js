/** Where the app's server is. Only a development build may lack the setting: metro.config.cjs stops any other. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000').replace(/\/+$/, '')
