import { shape, text } from '../../shared/records/fields.js'
import { describeUser, findOrCreateUser } from '../services/users.js'
import { checked } from './input.js'

const signInSchema = shape({ idToken: text(8192).required() })

const sessionOf = (signIns, user) => ({ accessToken: signIns.issueAccessToken(user), user: describeUser(user) })

export function showSignInMethod (req, res) {
  const { mode, googleClientIds } = req.app.locals.config
  res.json({ mode, googleWebClientId: googleClientIds?.[0] })
}

export async function signIn (req, res) {
  const { db, identify, signIns } = req.app.locals
  const identity = await identify(checked(signInSchema, req.body).idToken)
  res.json(sessionOf(signIns, await findOrCreateUser(db, identity)))
}

export function renewSignIn (req, res) {
  res.json(sessionOf(req.app.locals.signIns, req.user))
}

export function issueSocketToken (req, res) {
  res.json({ token: req.app.locals.signIns.issueSocketToken(req.user) })
}
