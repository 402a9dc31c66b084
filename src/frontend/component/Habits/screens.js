export const habitScreens = []
