export const roadmapCollections = {}
