export const groceryScreens = []
