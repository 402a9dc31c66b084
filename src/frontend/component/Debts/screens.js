export const debtScreens = []
