import { inTransaction, rowOf, sql } from '../../db/statements.js'
import { targetOf } from '../forum/describe.js'
import { lockPost, lockThreadsOf } from '../forum/posts.js'
import { alreadyUndone, noSuchAction } from '../forum/refusals.js'
import { setThreadFlags } from './actions.js'
import { undoDecision } from './decisions.js'
import { STILL_STANDS, announceNotices } from './log.js'
import { lockMemberAndThreads, setSuspension } from './suspensions.js'

export const undoAction = (db, moderator, actionId) => inTransaction(db, async tx => {
  const action = await rowOf(tx, sql`
    select a.before, a.member_id, p.id, p.number from moderation_actions a join forum_posts p on p.id = a.post_id
    where a.id = ${actionId}`)
  if (!action?.before) throw noSuchAction()
  const { before } = action
  const changedSuspension = 'suspension' in before
  if (changedSuspension) await lockMemberAndThreads(tx, action.member_id)
  if (before.posts) await lockThreadsOf(tx, before.posts.map(({ id }) => id))
  const post = await lockPost(tx, targetOf(action))

  const undone = await rowOf(tx, sql`
    update moderation_actions a set undone_at = now(), undone_by = ${moderator.id}
    where a.id = ${actionId} and ${STILL_STANDS} returning id`)
  if (!undone) throw alreadyUndone()

  if (changedSuspension) await setSuspension(tx, action.member_id, before.suspension)
  if (before.posts) await undoDecision(tx, actionId, before.posts)
  if (before.flags) await setThreadFlags(tx, post, before.flags)
  if (action.member_id) await announceNotices(tx, action.member_id)
})
