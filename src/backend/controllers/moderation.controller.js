import { LIMITS } from '../../shared/forum/constants.js'
import { targetSchema } from '../../shared/forum/schemas.js'
import { flag, oneOf, text } from '../../shared/records/fields.js'
import { ACTIONS, RESOLUTIONS, moderate } from '../services/moderation/actions.js'
import { listLog } from '../services/moderation/log.js'
import { undoAction } from '../services/moderation/undo.js'
import { readBody, readNumber, readQuery } from './forumInput.js'

/** A handler that carries out the entry of `acts` that the body names in `field`. */
function handlerFor (field, acts) {
  const schema = targetSchema.shape({
    [field]: oneOf(Object.keys(acts)).required(),
    reason: text(LIMITS.reason).nullable(),
    hidePosts: flag()
  })
  return async (req, res) => {
    const fields = readBody(schema, req)
    res.json({ actionId: await moderate(req.app.locals.db, req.user, acts[fields[field]], fields) })
  }
}

export const postResolution = handlerFor('status', RESOLUTIONS)
export const postAction = handlerFor('action', ACTIONS)

export async function postUndo (req, res) {
  await undoAction(req.app.locals.db, req.user, readNumber(req.params.id, 'id'))
  res.status(204).end()
}

export async function showLog (req, res) {
  res.json(await listLog(req.app.locals.db, readQuery(req).cursor))
}
