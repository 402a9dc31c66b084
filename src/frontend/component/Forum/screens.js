export const forumScreens = []
