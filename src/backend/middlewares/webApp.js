import { extname, relative, sep } from 'node:path'
import expressStaticGzip from 'express-static-gzip'
import { answerUnknownRoute } from './errorAnswers.js'

const HASHED_FOLDERS = ['_expo', 'assets']

const prefersPage = req => req.accepts(['json', 'html']) === 'html'

/** Serves the built web app. Any address that a browser opens as a page is one of the app's links. */
export function serveWebApp (webDir) {
  const serveFile = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders (res, file) {
        const isHashed = HASHED_FOLDERS.includes(relative(webDir, file).split(sep)[0])
        res.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
      }
    }
  })

  return (req, res, next) => {
    const isApiCall = req.headers.authorization || !['GET', 'HEAD'].includes(req.method)
    if (isApiCall) return next()
    serveFile(req, res, error => {
      if (error) return next(error)
      if (!prefersPage(req)) return extname(req.path) ? answerUnknownRoute(req, res, next) : next()
      req.url = '/index.html'
      serveFile(req, res, next)
    })
  }
}
