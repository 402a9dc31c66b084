export const budgetCollections = {}
