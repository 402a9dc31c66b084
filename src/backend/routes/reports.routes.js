import { postResolution } from '../controllers/moderation.controller.js'
import { postReport, showQueue } from '../controllers/reports.controller.js'
import { requireModerator } from '../middlewares/forumAccess.js'

export function reportRoutes (app) {
  app.route('/reports').post(postReport).get(requireModerator, showQueue)
  app.post('/reports/resolution', requireModerator, postResolution)
}
