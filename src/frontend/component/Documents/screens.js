export const documentScreens = []
