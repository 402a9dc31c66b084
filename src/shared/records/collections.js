import { budgetCollections } from '../budget/records.js'
import { debtCollections } from '../debts/records.js'
import { groceryCollections } from '../grocery/records.js'
import { householdCollections } from '../household/records.js'
import { letterCollections } from '../letters/records.js'
import { paydayCollections } from '../payday/records.js'
import { profileCollections } from '../profile/records.js'
import { roadmapCollections } from '../roadmap/records.js'

/**
 * Every kind of record, by name. The store, sync and the server know nothing else about them.
 * - `schema`: the yup schema of a record's data.
 * - `deleteIsFinal`: no later edit brings a deleted record back.
 * - `parent`: `{ collection, field }` of the record whose deletion takes this one with it.
 * - `together`: lists of fields that only make sense together, and so move as one in a merge.
 * - `phonesShareIds`: a new phone can make a record that the account already has, before it has pulled that one.
 * - `emptiedByUndo`: undoing its making clears its optional fields and deletes nothing, since phones share its id.
 * - `keepsBoth`: a long text field. When two phones change it, the losing text becomes a copy of the record.
 */
export const COLLECTIONS = {
  ...profileCollections,
  ...debtCollections,
  ...roadmapCollections,
  ...budgetCollections,
  ...paydayCollections,
  ...groceryCollections,
  ...householdCollections,
  ...letterCollections
}
