import { showHealth } from '../controllers/health.controller.js'

export function healthRoutes (app) {
  app.get('/health', showHealth)
}
