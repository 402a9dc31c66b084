import { shape } from '../../shared/records/fields.js'
import { cancelDeletion, requestDeletion, wasErased } from '../services/erasure.js'
import { announceAccountChange } from '../services/realtime/events.js'
import { describeUser } from '../services/users.js'
import { checked, uuid } from './input.js'

const idSchema = shape({ id: uuid().required() })

export function showAccount (req, res) {
  res.json(describeUser(req.user))
}

/** A phone asks this before it erases what it holds under an id that its user no longer has. */
export async function showFormerAccount (req, res) {
  const { id } = checked(idSchema, req.params)
  res.json({ erased: await wasErased(req.app.locals.db, id) })
}

export async function requestAccountDeletion (req, res) {
  const { db } = req.app.locals
  const user = await requestDeletion(db, req.user.id)
  await announceAccountChange(db, user.id)
  res.json(describeUser(user))
}

export async function cancelAccountDeletion (req, res) {
  res.json(describeUser(await cancelDeletion(req.app.locals.db, req.user.id)))
}
