import { randomUUID } from 'node:crypto'
import { MAX_RECORDS_A_PAGE } from '../../src/shared/records/limits.js'
import { debtData } from './debtData.js'

export const stampAt = offsetMs => new Date(Date.now() + offsetMs).toISOString()

export const record = (collection, id, data, envelope) =>
  ({ collection, id, updatedAt: stampAt(0), writeId: randomUUID(), deleted: false, data, ...envelope })

const DEBT = debtData({ lenderName: 'Aling Nena', type: 'store_credit', monthlyRatePct: '3', dueDay: 15 })

export const debtRecord = (id, data, envelope) => record('debts', id, { ...DEBT, ...data }, envelope)

export const paymentRecord = (id, debtId, data, envelope) =>
  record('payments', id, { debtId, amount: 50_000, paidOn: '2027-01-06', ...data }, envelope)

export const tombstoneOf = ({ collection, id }, envelope) => record(collection, id, {}, { deleted: true, ...envelope })

/** Pushes as `member`, and resolves to the results. */
export async function push (member, ...records) {
  const { status, body } = await member.call('POST', '/sync', { records })
  if (status !== 200) throw new Error(`The push got ${status}: ${body.message}`)
  return body.results
}

/** Pushes any number of records a page at a time, and fails if one is rejected. */
export async function pushAll (member, records) {
  for (let start = 0; start < records.length; start += MAX_RECORDS_A_PAGE) {
    const results = await push(member, ...records.slice(start, start + MAX_RECORDS_A_PAGE))
    const refused = results.find(result => result.outcome === 'rejected')
    if (refused) throw new Error(`A record was not saved: ${refused.message}`)
  }
}

/** Pulls every page after `since`, and resolves to `{ records, cursor, epoch, pages }`. */
export async function pullAll (member, since = '') {
  const { status, body } = await member.call('GET', `/sync?since=${encodeURIComponent(since)}`)
  if (status !== 200) throw new Error(`The pull got ${status}: ${body.message}`)
  if (!body.more) return { ...body, pages: 1 }
  const rest = await pullAll(member, body.cursor)
  return { ...rest, records: [...body.records, ...rest.records], pages: rest.pages + 1 }
}
