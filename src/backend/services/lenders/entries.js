import { randomUUID } from 'node:crypto'
import { addDays, dayOf } from '../../../shared/calendar.js'
import { BLANK_ENTRY } from '../../../shared/lenders/entry.js'
import { companyKey, searchKeysOf } from '../../../shared/lenders/names.js'
import { inTransaction, isDuplicate, rowOf, run, sql } from '../../db/statements.js'
import { Refusal } from '../../errors.js'
import { logAction } from '../moderation/log.js'

const GONE = /* i18n */ { id: 'lender.gone', message: 'This lender entry no longer exists.' }
const NAME_TAKEN = /* i18n */ {
  id: 'lender.nameTaken',
  message: 'Another entry has this name, or had it before it was removed.'
}
const ALREADY_LISTED = /* i18n */ {
  id: 'lender.alreadyListed',
  message: 'There is already an entry with this name. Edit that one.'
}
const CHECKED_AHEAD = /* i18n */ { id: 'lender.checkedAhead', message: 'The day it was checked cannot be in the future.' }
const nameHeldBy = other =>
  (/* i18n */ {
    id: 'lender.nameHeld',
    message: 'The entry for {other} already has one of these names.',
    values: { other }
  })

export const fieldsOf = row => ({
  name: row.name,
  aliases: row.aliases,
  registrationStatus: row.registration_status,
  registrationNote: row.registration_note,
  links: row.links,
  redFlags: row.red_flags,
  signal: row.signal,
  checkedOn: row.checked_on
})

export const describeLender = row => ({ id: row.id, ...fieldsOf(row), updatedAt: row.updated_at })

const findRow = (db, id) => rowOf(db, sql`select * from lenders where id = ${id} and removed_at is null`)

export const lenderExists = async (db, id) => Boolean(await findRow(db, id))

export async function readLender (db, id) {
  const row = await findRow(db, id)
  if (!row) throw new Refusal(404, GONE)
  return describeLender(row)
}

/** Adds the entry, or replaces the one with this id. */
export const writeLender = (tx, id, entry, source) => rowOf(tx, sql`
  insert into lenders (id, name, company_key, search_keys, aliases,
    registration_status, registration_note, links, red_flags,
    signal, checked_on, source)
  values (${id}, ${entry.name}, ${companyKey(entry.name)}, ${searchKeysOf(entry)}, ${entry.aliases},
    ${entry.registrationStatus}, ${entry.registrationNote}, ${entry.links}, ${entry.redFlags},
    ${entry.signal}, ${entry.checkedOn}, ${source})
  on conflict (id) do update set
    name = excluded.name, company_key = excluded.company_key, search_keys = excluded.search_keys,
    aliases = excluded.aliases, registration_status = excluded.registration_status,
    registration_note = excluded.registration_note, links = excluded.links, red_flags = excluded.red_flags,
    signal = excluded.signal, checked_on = excluded.checked_on, source = excluded.source,
    updated_at = now(), removed_at = null
  returning *`)

const logChange = (tx, moderator, action, { id, name }) =>
  logAction(tx, moderator, { action, subject: `lender:${id}`, reason: name })

/** One name must not lead to two entries, or one lender's warning could pass for another's. */
async function refuseNewNamesOfOthers (tx, id, entry) {
  const own = (await findRow(tx, id))?.search_keys ?? []
  const added = searchKeysOf(entry).filter(key => !own.includes(key))
  const other = await rowOf(tx, sql`select name from lenders where id <> ${id} and removed_at is null and search_keys && ${added}::text[]`)
  if (other) throw new Refusal(409, nameHeldBy(other.name))
}

async function saveAsModerator (tx, moderator, action, id, entry) {
  // Tomorrow here may already be today where the moderator is.
  if (entry.checkedOn > addDays(dayOf(Date.now()), 1)) throw new Refusal(400, CHECKED_AHEAD)
  await run(tx, sql`lock table lenders in share row exclusive mode`)
  await refuseNewNamesOfOthers(tx, id, entry)
  const row = await writeLender(tx, id, entry, 'moderator').catch(error => {
    throw isDuplicate(error) ? new Refusal(409, NAME_TAKEN) : error
  })
  await logChange(tx, moderator, action, row)
  return describeLender(row)
}

/** Adding a name that was removed brings its entry back with the new facts, and its threads with it. */
export const addLender = (db, moderator, fields) => inTransaction(db, async tx => {
  const earlier = await rowOf(tx, sql`select id, removed_at from lenders where company_key = ${companyKey(fields.name)}`)
  if (earlier && !earlier.removed_at) throw new Refusal(409, ALREADY_LISTED)
  return saveAsModerator(tx, moderator, 'add_lender', earlier?.id ?? randomUUID(), { ...BLANK_ENTRY, ...fields })
})

export const editLender = (db, moderator, id, fields) => inTransaction(db, async tx =>
  saveAsModerator(tx, moderator, 'edit_lender', id, { ...await readLender(tx, id), ...fields }))

export const removeLender = (db, moderator, id) => inTransaction(db, async tx => {
  const entry = await readLender(tx, id)
  await run(tx, sql`update lenders set removed_at = now(), source = 'moderator' where id = ${id}`)
  await logChange(tx, moderator, 'remove_lender', entry)
})
