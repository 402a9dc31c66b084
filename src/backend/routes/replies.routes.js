import compression from 'compression'
import { removeOwn, setHelped } from '../controllers/posts.controller.js'
import { changeReply, postReply, showReplies, showReply } from '../controllers/replies.controller.js'
import { refuseSuspended } from '../middlewares/forumAccess.js'

export function replyRoutes (app) {
  app.route('/replies').get(compression(), showReplies).post(postReply)
  app.route('/replies/:id').get(showReply).patch(changeReply).delete(removeOwn('reply'))
  app.route('/replies/:id/helped').all(refuseSuspended).put(setHelped('reply', true)).delete(setHelped('reply', false))
}
