import { cancelDeletion, requestDeletion } from '../services/erasure.js'
import { announceAccountChange } from '../services/realtime/events.js'
import { describeUser } from '../services/users.js'

export function showAccount (req, res) {
  res.json(describeUser(req.user))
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
