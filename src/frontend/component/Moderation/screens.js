export const moderationScreens = []
