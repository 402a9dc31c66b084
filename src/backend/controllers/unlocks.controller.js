import { TEMPLATE_KEYS } from '../../shared/letters/records.js'
import { oneOf, shape } from '../../shared/records/fields.js'
import { Refusal } from '../errors.js'
import { grantUnlock, listUnspentUnlocks, spendUnlock } from '../services/unlocks.js'
import { checked, uuid } from './input.js'

const grantSchema = shape({ feature: oneOf(['pdf', ...TEMPLATE_KEYS]).required() })
const addressSchema = shape({ id: uuid() })

export async function createUnlock (req, res) {
  const { feature } = checked(grantSchema, req.body)
  res.json(await grantUnlock(req.app.locals.db, req.user.id, feature))
}

export async function listUnlocks (req, res) {
  // With one unspent unlock for each feature at most, there is never a second page.
  res.json({ items: await listUnspentUnlocks(req.app.locals.db, req.user.id), nextCursor: null })
}

export async function markUnlockUsed (req, res) {
  const unlock = await spendUnlock(req.app.locals.db, req.user.id, checked(addressSchema, req.params).id)
  if (!unlock) throw new Refusal(404, /* i18n */ { id: 'server.noSuchUnlock', message: 'You have no such unlock.' })
  res.json(unlock)
}
