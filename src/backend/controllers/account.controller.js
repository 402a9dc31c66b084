import { cancelDeletion, requestDeletion } from '../services/erasure.js'
import { describeUser } from '../services/users.js'

export function showAccount (req, res) {
  res.json(describeUser(req.user))
}

export async function requestAccountDeletion (req, res) {
  res.json(describeUser(await requestDeletion(req.app.locals.db, req.user.id)))
}

export async function cancelAccountDeletion (req, res) {
  res.json(describeUser(await cancelDeletion(req.app.locals.db, req.user.id)))
}
