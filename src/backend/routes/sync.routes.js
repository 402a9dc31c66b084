import compression from 'compression'
import { pull, push } from '../controllers/sync.controller.js'

export function syncRoutes (app) {
  app.get('/sync', compression(), pull)
  app.post('/sync', push)
}
