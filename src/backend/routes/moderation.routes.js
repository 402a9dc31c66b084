import { postAction, postUndo, showLog } from '../controllers/moderation.controller.js'
import { requireModerator } from '../middlewares/forumAccess.js'

export function moderationRoutes (app) {
  app.route('/moderation/actions').all(requireModerator).get(showLog).post(postAction)
  app.post('/moderation/actions/:id/undo', requireModerator, postUndo)
}
