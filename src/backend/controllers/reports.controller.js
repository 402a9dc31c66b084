import { reportSchema } from '../../shared/forum/schemas.js'
import { listQueue } from '../services/moderation/queue.js'
import { reportPost } from '../services/moderation/reports.js'
import { readBody, readQuery } from './forumInput.js'

export async function postReport (req, res) {
  const { reason, ...target } = readBody(reportSchema, req)
  await reportPost(req.app.locals.db, req.user, target, reason)
  res.json(target)
}

export async function showQueue (req, res) {
  res.json(await listQueue(req.app.locals.db, readQuery(req).cursor))
}
