/** `{ value: label }` as the options of a choice. */
export const optionsFrom = labels => Object.entries(labels).map(([value, label]) => ({ value, label }))
