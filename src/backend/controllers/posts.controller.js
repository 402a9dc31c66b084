// Handlers that serve threads and replies alike, made for one `targetType`.
import { markHelped } from '../services/forum/helped.js'
import { deletePost } from '../services/forum/posts.js'
import { readId } from './forumInput.js'

export const removeOwn = targetType => async (req, res) => {
  await deletePost(req.app.locals.db, req.user, { targetType, targetId: readId(req) })
  res.status(204).end()
}

export const setHelped = (targetType, helped) => async (req, res) => {
  res.json(await markHelped(req.app.locals.db, req.user, { targetType, targetId: readId(req) }, helped))
}
