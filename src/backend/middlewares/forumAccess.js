import { findMembership, refuseIfSuspended } from '../services/forum/members.js'
import { notModerator } from '../services/forum/refusals.js'

export function requireModerator (req, res, next) {
  if (!req.user.isModerator) throw notModerator()
  next()
}

/** Posting and reporting check this under the member's lock, so their routes leave it out. */
export async function refuseSuspended (req, res, next) {
  refuseIfSuspended(await findMembership(req.app.locals.db, req.user))
  next()
}
