import cors from 'cors'
import express from 'express'
import { SetupError } from './errors.js'
import { answerError, answerUnknownRoute } from './middlewares/errorAnswers.js'
import { jsonBody } from './middlewares/jsonBody.js'
import { limitAccountWrites } from './middlewares/rateLimits.js'
import { logFailedRequests } from './middlewares/requestLog.js'
import { requireSignIn } from './middlewares/requireSignIn.js'
import { forbidCaching, securityHeaders } from './middlewares/securityHeaders.js'
import { serveWebApp } from './middlewares/webApp.js'
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from './routes/index.js'
import { pageRoutes } from './routes/pages.routes.js'

// Expo's development server shows the app from another port of the same machine.
const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/

function trustProxies (app, proxies) {
  try {
    app.set('trust proxy', proxies)
  } catch {
    throw new SetupError(`TRUST_PROXY must be a number of proxies, or their addresses separated by commas, not "${proxies}".`)
  }
}

/** `services` become `req.app.locals`, where controllers find them. */
export function createApp (services) {
  const { mode, trustProxy, webDir } = services.config
  const app = express()
  Object.assign(app.locals, services)
  trustProxies(app, trustProxy)
  app.disable('etag')
  app.disable('x-powered-by')

  app.use(mode === 'public' ? logFailedRequests() : cors({ origin: THIS_MACHINE }))
  app.use(securityHeaders(mode), forbidCaching)
  for (const addRoutes of OPEN_ROUTES) addRoutes(app)
  pageRoutes(app)
  app.use(serveWebApp(webDir))

  app.use(requireSignIn)
  if (mode === 'public') app.use(limitAccountWrites())
  app.use(jsonBody)
  for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(app)

  app.use(answerUnknownRoute, answerError)
  return app
}
