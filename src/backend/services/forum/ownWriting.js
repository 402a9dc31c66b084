import { rowsOf, sql } from '../../db/statements.js'
import { targetOf } from './describe.js'
import { findMembership } from './members.js'

/** All that a member wrote in the forum, for the export of their data. It holds nobody else's words. */
export async function exportOwnWriting (db, user) {
  const posts = await rowsOf(db, sql`
    select p.*, t.category from forum_posts p join forum_threads t on t.seq = p.thread_seq
    where p.author_id = ${user.id} and p.status <> 'deleted' order by p.seq`)
  const reports = await rowsOf(db, sql`
    select p.id, p.number, r.reason, r.created_at from forum_reports r join forum_posts p on p.id = r.post_id
    where r.reporter_id = ${user.id} order by r.created_at`)
  const written = post => ({ id: post.id, body: post.body, status: post.status, createdAt: post.created_at })
  const asThread = post => ({ ...written(post), category: post.category, title: post.title })
  const asReply = post => ({ ...written(post), threadId: post.thread_id })
  return {
    profile: (await findMembership(db, user)).profile,
    threads: posts.filter(post => post.number === 0).map(asThread),
    replies: posts.filter(post => post.number > 0).map(asReply),
    reports: reports.map(report => ({ ...targetOf(report), reason: report.reason, createdAt: report.created_at }))
  }
}
