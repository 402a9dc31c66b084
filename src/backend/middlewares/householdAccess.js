// Each sets `req.member` and `req.household`. No address names a household, so nobody can ask for another's.
import { findOwnStay, starterOf, staysIn } from '../services/household/roster.js'
import { notAMember, notTheStarter } from '../services/household/refusals.js'

async function admit (req) {
  const { member, household } = await findOwnStay(req.app.locals.db, req.user.id)
  if (member?.status !== 'active') throw notAMember()
  Object.assign(req, { member, household })
}

export async function requireMember (req, res, next) {
  await admit(req)
  next()
}

/** A phone that still believes in a former household must not send its records to the present one. */
export async function requireOwnMembership (req, res, next) {
  await admit(req)
  if (req.member.id !== req.params.id) throw notAMember()
  next()
}

export async function requireStarter (req, res, next) {
  await admit(req)
  if (starterOf(await staysIn(req.app.locals.db, req.household.id))?.id !== req.member.id) throw notTheStarter()
  next()
}
