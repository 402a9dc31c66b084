import { Refusal, signInEnded } from '../errors.js'

const BEARER = /^Bearer (\S+)$/i

// Its code is how a phone that lost the answer to its request learns that the request arrived.
const AWAITS_ERASURE = /* i18n */ {
  id: 'server.awaitsErasure',
  message: 'This account is set to be deleted. Sign in again to cancel that.'
}

/** Sets `req.user` to the caller's row as it is now, so that a lost role or an ended sign-in counts at once. */
export async function requireSignIn (req, res, next) {
  const [, token] = BEARER.exec(req.headers.authorization ?? '') ?? []
  const { user, signInId, awaitsErasure } = await req.app.locals.signIns.signInOfAccessToken(token)
  if (!user) throw awaitsErasure ? new Refusal(401, AWAITS_ERASURE) : signInEnded()
  req.user = user
  req.signInId = signInId
  next()
}
