import { replyEditSchema, replySchema } from '../../shared/forum/schemas.js'
import { Refusal } from '../errors.js'
import { createReply, editReply } from '../services/forum/replies.js'
import { listReplies, readReply } from '../services/forum/replyLists.js'
import { readBody, readId, readNewPost, readNumber, readQuery } from './forumInput.js'

export async function showReplies (req, res) {
  const { threadId, cursor, from = '1' } = readQuery(req)
  if (!threadId) throw new Refusal(400, /* i18n */ { id: 'forum.nameTheThread', message: 'Name the thread.' }, 'threadId')
  res.json(await listReplies(req.app.locals.db, req.user, { threadId, cursor, from: readNumber(from, 'from') }))
}

export async function showReply (req, res) {
  res.json(await readReply(req.app.locals.db, req.user, readId(req)))
}

export async function postReply (req, res) {
  res.json(await createReply(req.app.locals.db, req.user, readNewPost(replySchema, req)))
}

export async function changeReply (req, res) {
  res.json(await editReply(req.app.locals.db, req.user, readId(req), readBody(replyEditSchema, req)))
}
