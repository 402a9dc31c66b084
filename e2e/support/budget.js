import { budgetLine } from '../../test/support/budgetSources.js'

/** A stored budget line: its name, then the arguments of `budgetLine`. */
export const storedLine = (label, ...terms) => ({ collection: 'budgetLines', data: { ...budgetLine(...terms), label } })
