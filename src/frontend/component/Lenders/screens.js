export const lenderScreens = []
