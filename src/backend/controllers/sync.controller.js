import { shape, text } from '../../shared/records/fields.js'
import { MAX_RECORDS_A_PAGE } from '../../shared/records/limits.js'
import { Refusal } from '../errors.js'
import { pullRecords } from '../services/syncPull.js'
import { pushRecords } from '../services/syncPush.js'
import { PERSONAL } from '../services/syncScopes.js'
import { checked } from './input.js'

const NOT_BYTES = /* i18n */ { id: 'sync.notBytes', message: 'Give a whole number of bytes.' }
const NOT_A_LIST = /* i18n */ { id: 'sync.notAList', message: 'Send a JSON object whose "records" is a list.' }
const tooMany = most => (/* i18n */ {
  id: 'sync.tooManyAtOnce',
  message: 'Send at most {most} records at a time.',
  values: { most }
})

const pullSchema = shape({ since: text(200), seen: text(200), bytes: text(9).matches(/^[1-9]\d*$/, { message: NOT_BYTES }) })
const pushSchema = shape({ seen: text(200) })

export const withServerTime = answer => ({ ...answer, serverTime: new Date().toISOString() })

export function readPull (req) {
  const { since, seen, bytes } = checked(pullSchema, req.query)
  return { since, seen, bytes: bytes && Number(bytes) }
}

export function readPush (req) {
  const records = req.body?.records
  if (!Array.isArray(records)) throw new Refusal(400, NOT_A_LIST)
  if (records.length > MAX_RECORDS_A_PAGE) throw new Refusal(413, tooMany(MAX_RECORDS_A_PAGE))
  return { records, seen: checked(pushSchema, { seen: req.body.seen }).seen }
}

export async function pull (req, res) {
  const page = await pullRecords(req.app.locals.db, PERSONAL, req.user, readPull(req))
  res.json(withServerTime({ ...page, householdStamp: req.user.householdStamp ?? undefined }))
}

export async function push (req, res) {
  res.json(withServerTime(await pushRecords(req.app.locals.db, PERSONAL, req.user.id, readPush(req))))
}
