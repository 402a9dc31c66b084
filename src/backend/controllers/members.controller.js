import { tidyPseudonym } from '../../shared/forum/pseudonyms.js'
import { forumProfileSchema, targetSchema } from '../../shared/forum/schemas.js'
import { blockAuthor, listBlocks, unblock } from '../services/forum/blocks.js'
import { countUnreadThreads } from '../services/forum/follows.js'
import { findMembership, saveProfile } from '../services/forum/members.js'
import { exportOwnWriting } from '../services/forum/ownWriting.js'
import { countNotices, dismissNotice, listNotices } from '../services/moderation/log.js'
import { countQueue } from '../services/moderation/queue.js'
import { readBody, readNumber, readQuery } from './forumInput.js'

export async function showMembership (req, res) {
  res.json(await findMembership(req.app.locals.db, req.user))
}

export async function setProfile (req, res) {
  const { pseudonym, avatarKey } = readBody(forumProfileSchema, req)
  res.json(await saveProfile(req.app.locals.db, req.user, { pseudonym: tidyPseudonym(pseudonym), avatarKey }))
}

export async function showOwnWriting (req, res) {
  res.json(await exportOwnWriting(req.app.locals.db, req.user))
}

export async function showUnread (req, res) {
  const { db } = req.app.locals
  const counts = { threads: await countUnreadThreads(db, req.user), notices: await countNotices(db, req.user) }
  res.json(req.user.isModerator ? { ...counts, queue: await countQueue(db) } : counts)
}

export async function showNotices (req, res) {
  res.json(await listNotices(req.app.locals.db, req.user, readQuery(req).cursor))
}

export async function removeNotice (req, res) {
  await dismissNotice(req.app.locals.db, req.user, readNumber(req.params.id, 'id'))
  res.status(204).end()
}

export async function showBlocks (req, res) {
  res.json(await listBlocks(req.app.locals.db, req.user, readQuery(req).cursor))
}

export async function addBlock (req, res) {
  res.json(await blockAuthor(req.app.locals.db, req.user, readBody(targetSchema, req)))
}

export async function removeBlock (req, res) {
  await unblock(req.app.locals.db, req.user, readNumber(req.params.id, 'id'))
  res.status(204).end()
}
