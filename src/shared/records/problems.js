import { say } from '../words.js'

/** A list of `[field, Message]` as one text in the language in use. */
export const sayFieldProblems = problems =>
  problems.map(([field, message]) => (field ? `${field}: ${say(message)}` : say(message))).join(' ')

/** Why a record is refused, when no one field of its data is at fault. */
export const RECORD_PROBLEMS = {
  notARecord: /* i18n */ { id: 'records.notARecord', message: 'This is not a record.' },
  unknownKind: /* i18n */ { id: 'records.unknownKind', message: 'This kind of record is not known.' },
  badId: /* i18n */ { id: 'records.badId', message: 'The record needs an id of 1 to 200 characters.' },
  badWriteId: /* i18n */ { id: 'records.badWriteId', message: 'The record needs a writeId of 1 to 200 characters.' },
  badStamp: /* i18n */ { id: 'records.badStamp', message: 'updatedAt must be a date and time in ISO form.' },
  badDeleted: /* i18n */ { id: 'records.badDeleted', message: 'deleted must be true or false.' },
  noData: /* i18n */ { id: 'records.noData', message: 'The record has no data.' },
  tooDeep: /* i18n */ { id: 'records.tooDeep', message: 'The record is nested too deeply.' },
  badVersions: /* i18n */ { id: 'records.badVersions', message: 'versions must give each field an updatedAt and a writeId.' },
  fieldTooLate: /* i18n */ { id: 'records.fieldTooLate', message: 'No field can be later than updatedAt.' },
  tooLarge: /* i18n */ { id: 'records.tooLarge', message: 'The record is too large. The most is 128 kB.' }
}
