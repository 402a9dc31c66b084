/** A phone tells a list whenever one of its rows moves, so the list's own cell will do. */
export const ListCell = undefined
