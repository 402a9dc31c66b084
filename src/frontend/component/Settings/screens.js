export const settingsScreens = []
