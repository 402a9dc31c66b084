import { isShared } from '../../shared/household/records.js'
import { householdRecords, householdSyncMarks, households } from '../db/schema/households.js'
import { records, syncMarks } from '../db/schema/records.js'
import { users } from '../db/schema/users.js'
import { signInEnded } from '../errors.js'
import { notAMember } from './household/refusals.js'

/**
 * @typedef {object} SyncScope The tables behind one kind of owner's records. Push and pull know nothing else of it.
 * @property {object} owners A table with an `id` and `syncColumns()`.
 * @property {object} records Made by `recordsTable`.
 * @property {object} marks Made by `marksTable`.
 * @property {(record: object) => boolean} holds Whether a record is of a kind that belongs here.
 * @property {() => Error} ownerGone The refusal for a push whose owner no longer exists.
 */

/** @type {SyncScope} */
export const PERSONAL = {
  owners: users, records, marks: syncMarks, holds: record => !isShared(record), ownerGone: signInEnded
}

/** @type {SyncScope} */
export const HOUSEHOLD = {
  owners: households, records: householdRecords, marks: householdSyncMarks, holds: isShared, ownerGone: notAMember
}
