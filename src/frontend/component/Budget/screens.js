export const budgetScreens = []
