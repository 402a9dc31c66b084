import { Refusal } from '../errors.js'
import { findMembership, refuseIfSuspended } from '../services/forum/members.js'

export function requireModerator (req, res, next) {
  if (!req.user.isModerator) throw new Refusal(403, 'Only moderators can do this.')
  next()
}

/** Posting checks this again under the member's lock, so its routes leave it out. */
export async function refuseSuspended (req, res, next) {
  refuseIfSuspended(await findMembership(req.app.locals.db, req.user))
  next()
}
