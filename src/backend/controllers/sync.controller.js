import { shape, text } from '../../shared/records/fields.js'
import { MAX_RECORDS_A_PUSH } from '../../shared/records/validate.js'
import { Refusal } from '../errors.js'
import { pullRecords } from '../services/syncPull.js'
import { pushRecords } from '../services/syncPush.js'
import { checked } from './input.js'

const pullSchema = shape({ since: text(200) })

const withServerTime = answer => ({ ...answer, serverTime: new Date().toISOString() })

export async function pull (req, res) {
  const { since } = checked(pullSchema, req.query)
  res.json(withServerTime(await pullRecords(req.app.locals.db, req.user, since)))
}

export async function push (req, res) {
  const records = req.body?.records
  if (!Array.isArray(records)) throw new Refusal(400, 'Send a JSON object whose "records" is a list.')
  if (records.length > MAX_RECORDS_A_PUSH) throw new Refusal(413, `Send at most ${MAX_RECORDS_A_PUSH} records at a time.`)
  res.json(withServerTime(await pushRecords(req.app.locals.db, req.user.id, records)))
}
