import compression from 'compression'
import { removeOwn, setHelped } from '../controllers/posts.controller.js'
import {
  addToSaved, changeThread, postThread, removeFromSaved, setAnswer, setReadMark, showSimilarThreads, showThread, showThreadView, showThreads
} from '../controllers/threads.controller.js'
import { refuseSuspended } from '../middlewares/forumAccess.js'

export function threadRoutes (app) {
  app.get('/threads', compression(), showThreads)
  app.get('/threads/similar', showSimilarThreads)
  app.route('/threads/:id').get(showThread).patch(changeThread).delete(removeOwn('thread'))
  app.get('/threads/:id/view', compression(), showThreadView)
  app.post('/threads', postThread)
  app.route('/threads/:id/saved').put(addToSaved).delete(removeFromSaved)
  app.put('/threads/:id/read', setReadMark)
  app.put('/threads/:id/answer', refuseSuspended, setAnswer)
  app.route('/threads/:id/helped').all(refuseSuspended).put(setHelped('thread', true)).delete(setHelped('thread', false))
}
