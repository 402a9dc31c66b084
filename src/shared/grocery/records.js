export const groceryCollections = {}
