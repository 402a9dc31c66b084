// Offers and outside links. A new member's wait for a moderator; another member's offer is queued and stays up.
import { findConcern } from '../../../shared/forum/screening.js'
import { rowOf, run, sql } from '../../db/statements.js'
import { standingOf } from '../forum/standing.js'
import { tellOfReview } from './log.js'
import { announceQueue } from './queue.js'

/**
 * @typedef {object} Screening
 * @property {'offer' | 'link' | null} concern Why the post goes to the queue, if it does.
 * @property {boolean} isHeld Whether members must not see it yet.
 * @property {string} status What the post's status is to be.
 */
const PASSED = { concern: null, isHeld: false, status: 'visible' }

/** @returns {Promise<Screening>} */
export async function screenPost (tx, user, words) {
  const concern = findConcern(words)
  if (!concern) return PASSED
  const { standing } = await rowOf(tx, sql`select ${standingOf(user.id)} as standing`)
  if (standing === 'new') return { concern, isHeld: true, status: 'under_review' }
  return standing === 'member' && concern === 'offer' ? { ...PASSED, concern } : PASSED
}

/** Queues a saved post if its screening calls for it. */
export async function applyScreening (tx, post, { concern, isHeld }) {
  if (!concern) return
  await run(tx, sql`update forum_posts set flagged_for = ${concern}, reported_at = coalesce(reported_at, now()) where id = ${post.id}`)
  await announceQueue(tx, post, 'opened')
  if (isHeld) await tellOfReview(tx, 'hold', post)
}

/** The words that were flagged are gone, so only reports keep the post in the queue. */
export async function withdrawFlag (tx, post) {
  if (!post.flagged_for) return
  await run(tx, sql`
    update forum_posts p
    set flagged_for = null,
      reported_at = case
        when exists (select from forum_reports where post_id = p.id and status = 'open') then reported_at
      end
    where id = ${post.id}`)
  await announceQueue(tx, post, 'resolved')
}
