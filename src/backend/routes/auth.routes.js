import { issueSocketToken, renewSignIn, showSignInMethod, signIn, signOut, signOutEverywhere } from '../controllers/auth.controller.js'
import { jsonBody } from '../middlewares/jsonBody.js'
import { limitFailedSignIns } from '../middlewares/rateLimits.js'

export function signInRoutes (app) {
  app.get('/auth/config', showSignInMethod)
  app.post('/auth/google', jsonBody, signIn, limitFailedSignIns())
}

export function tokenRoutes (app) {
  app.post('/auth/renewal', renewSignIn)
  app.post('/auth/socket-token', issueSocketToken)
  app.post('/auth/sign-out', signOut)
  app.post('/auth/sign-out-everywhere', signOutEverywhere)
}
