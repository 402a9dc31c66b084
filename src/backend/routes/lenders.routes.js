import { changeLender, deleteLender, postLender, showLender, showLenders } from '../controllers/lenders.controller.js'
import { requireModerator } from '../middlewares/forumAccess.js'

export function lenderRoutes (app) {
  app.route('/lenders').get(showLenders).post(requireModerator, postLender)
  app.route('/lenders/:id').get(showLender).put(requireModerator, changeLender).delete(requireModerator, deleteLender)
}
