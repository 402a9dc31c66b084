export const roadmapScreens = []
