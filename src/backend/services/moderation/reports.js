import { LIMITS } from '../../../shared/forum/constants.js'
import { inTransaction, rowOf, rowsOf, run, sql } from '../../db/statements.js'
import { MANILA_MIDNIGHT, lockPoster } from '../forum/members.js'
import { hideForReview, lockPost } from '../forum/posts.js'
import { notAvailable, ownReport, reportedAndKept, tooManyReports } from '../forum/refusals.js'
import { isModerator, standingOf } from '../forum/standing.js'
import { tellOfReview } from './log.js'
import { announceQueue } from './queue.js'

// A post that others' reports hid a moment ago can still be on this member's screen.
const REPORTABLE = ['visible', 'under_review']

/**
 * Hiding one post uses up the allowance of reporters whose own rows are not locked, so all reports take turns.
 * It is the last lock that a report takes.
 */
const takeTurn = tx => run(tx, sql`select pg_advisory_xact_lock(hashtext('forum_reports'))`)

/** Whether this reporter's word counts towards hiding a post now. */
const isHeeded = reporterId => sql`(
  select not (dismissed >= ${LIMITS.dismissalsToDistrust} and upheld < dismissed)
    and not (hidden_today >= ${LIMITS.hidesPerDayWhileNew} and ${standingOf(reporterId)} = 'new')
  from (
    select count(*) filter (where past.status = 'dismissed') as dismissed,
      count(*) filter (where past.status = 'upheld') as upheld,
      count(distinct past.post_id) filter (where past.helped_hide_at >= ${MANILA_MIDNIGHT}) as hidden_today
    from forum_reports past where past.reporter_id = ${reporterId}
  ) record)`

/** What keeps this report from counting towards hiding: "post", "reporter" or null. */
async function findDiscount (tx, user, post) {
  if (post.number === 0 && post.pinned) return 'post'
  const { discount } = await rowOf(tx, sql`
    select case when ${isModerator(post.author_id)} then 'post' when not ${isHeeded(user.id)} then 'reporter' end as discount`)
  return discount
}

/** Reporters are weighed again here, or two accounts could report many posts in advance for a third to hide. */
async function hideIfReportedEnough (tx, post) {
  if (post.status !== 'visible' || post.cleared_revision === post.revision) return
  const counted = sql`r.post_id = ${post.id} and r.status = 'open' and r.uncounted_for is null and ${isHeeded(sql`r.reporter_id`)}`
  const reporters = await rowsOf(tx, sql`select distinct r.reporter_id from forum_reports r where ${counted}`)
  if (reporters.length < LIMITS.reportsToHide) return
  await run(tx, sql`update forum_reports r set helped_hide_at = now() where ${counted}`)
  await hideForReview(tx, post)
  await tellOfReview(tx, 'review', post)
}

/** A member reports each version of a post once. The report keeps that version's text for the moderators. */
export const reportPost = (db, user, target, reason) => inTransaction(db, async tx => {
  await lockPoster(tx, user)
  const post = await lockPost(tx, target)
  if (!REPORTABLE.includes(post.status) || !REPORTABLE.includes(post.thread_status)) throw notAvailable(target.targetType)
  if (post.author_id === user.id) throw ownReport()

  const { earlier, today } = await rowOf(tx, sql`
    select min(status) filter (where post_id = ${post.id} and revision = ${post.revision}) as earlier,
      count(*) filter (where created_at >= ${MANILA_MIDNIGHT})::int as today
    from forum_reports where reporter_id = ${user.id}`)
  if (earlier === 'open') return
  if (earlier) throw reportedAndKept()
  if (today >= LIMITS.reportsPerDay) throw tooManyReports()

  await takeTurn(tx)
  const discount = await findDiscount(tx, user, post)
  await run(tx, sql`
    insert into forum_reports (post_id, revision, reporter_id, author_id, reason, title, body, uncounted_for)
    values (${post.id}, ${post.revision}, ${user.id}, ${post.author_id}, ${reason}, ${post.title}, ${post.body},
      ${discount})`)
  await run(tx, sql`update forum_posts set reported_at = now() where id = ${post.id} and reported_at is null`)
  if (!discount) await hideIfReportedEnough(tx, post)
  await announceQueue(tx, post, 'opened')
})
