import { LIMITS } from '../../../shared/forum/constants.js'
import { inTransaction, rowOf, run, sql } from '../../db/statements.js'
import { Refusal } from '../../errors.js'
import { targetOf } from '../forum/describe.js'
import { MANILA_MIDNIGHT, lockMember } from '../forum/members.js'
import { announcePost, lockPost, notAvailable, recountReplies } from '../forum/posts.js'
import { MODERATORS, announce } from '../realtime/events.js'

// A post that others' reports hid a moment ago can still be on this member's screen.
const REPORTABLE = ['visible', 'under_review']

export const announceQueue = (tx, post, change) => announce(tx, MODERATORS, { event: `report.${change}`, ...targetOf(post) })

async function hideIfReportedEnough (tx, post) {
  if (post.status !== 'visible' || post.cleared_revision === post.revision) return
  const { reporters } = await rowOf(tx, sql`
    select count(distinct reporter_id)::int as reporters from forum_reports where post_id = ${post.id} and status = 'open'`)
  if (reporters < LIMITS.reportsToHide) return
  await run(tx, sql`update forum_posts set status = 'under_review' where id = ${post.id}`)
  await recountReplies(tx, [post.thread_seq])
  await announcePost(tx, post, 'hidden')
}

/** A member reports each version of a post once. The report keeps that version's text for the moderators. */
export const reportPost = (db, user, target, reason) => inTransaction(db, async tx => {
  await lockMember(tx, user.id)
  const post = await lockPost(tx, target)
  if (!REPORTABLE.includes(post.status) || !REPORTABLE.includes(post.thread_status)) throw notAvailable(target.targetType)
  if (post.author_id === user.id) throw new Refusal(400, 'You cannot report your own post. You can edit or delete it.')

  const isNew = await rowOf(tx, sql`
    insert into forum_reports (post_id, revision, reporter_id, author_id, reason, title, body)
    values (${post.id}, ${post.revision}, ${user.id}, ${post.author_id}, ${reason}, ${post.title}, ${post.body})
    on conflict do nothing returning post_id`)
  if (!isNew) return
  const { today } = await rowOf(tx, sql`
    select count(*)::int as today from forum_reports where reporter_id = ${user.id} and created_at >= ${MANILA_MIDNIGHT}`)
  if (today > LIMITS.reportsPerDay) throw new Refusal(429, `You can send at most ${LIMITS.reportsPerDay} reports per day. Try again tomorrow.`)

  await run(tx, sql`update forum_posts set reported_at = now() where id = ${post.id} and reported_at is null`)
  await hideIfReportedEnough(tx, post)
  await announceQueue(tx, post, 'opened')
})
