import { shape, text } from '../../shared/records/fields.js'
import { findSuspensionEnd } from '../services/lastingSuspensions.js'
import { endEverySignIn, endSignIn } from '../services/signIns.js'
import { describeUser, findOrCreateUser } from '../services/users.js'
import { checked } from './input.js'

const signInSchema = shape({ idToken: text(8192).required() })

const sessionOf = (signIns, user, signInId) => ({
  accessToken: signIns.issueAccessToken(user, signInId),
  user: describeUser(user)
})

export function showSignInMethod (req, res) {
  const { mode, googleClientIds, operatorContact } = req.app.locals.config
  res.json({ mode, googleWebClientId: googleClientIds?.[0], operatorContact })
}

export async function signIn (req, res) {
  const { config, db, identify, signIns } = req.app.locals
  const identity = await identify(checked(signInSchema, req.body).idToken)
  const suspendedUntil = await findSuspensionEnd(db, config.tokenSecret, identity.googleSubject)
  res.json(sessionOf(signIns, await findOrCreateUser(db, identity, suspendedUntil)))
}

export function renewSignIn (req, res) {
  res.json(sessionOf(req.app.locals.signIns, req.user, req.signInId))
}

export function issueSocketToken (req, res) {
  res.json({ token: req.app.locals.signIns.issueSocketToken(req.user, req.signInId) })
}

export async function signOut (req, res) {
  await endSignIn(req.app.locals.db, req.user.id, req.signInId)
  res.json({ signedOut: true })
}

export async function signOutEverywhere (req, res) {
  await endEverySignIn(req.app.locals.db, req.user.id)
  res.json({ signedOut: true })
}
