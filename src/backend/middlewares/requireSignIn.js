import { signInEnded } from '../errors.js'

const BEARER = /^Bearer (\S+)$/i

/** Sets `req.user` to the caller's row as it is now, so that a lost role or an ended sign-in counts at once. */
export async function requireSignIn (req, res, next) {
  const [, token] = BEARER.exec(req.headers.authorization ?? '') ?? []
  req.user = await req.app.locals.signIns.userOfAccessToken(token)
  if (!req.user) throw signInEnded()
  next()
}
