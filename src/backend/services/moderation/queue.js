import { rowOf, rowsOf, sql } from '../../db/statements.js'
import { joinAuthor, startOf } from '../forum/columns.js'
import { describeAuthor, describeStanding, excerptOf, targetOf } from '../forum/describe.js'
import { standingOf } from '../forum/standing.js'
import { PAGE_AND_ONE, isPosition, pageOf, readCursor } from '../paging.js'
import { MODERATORS, announce } from '../realtime/events.js'

const LATEST_TIME = Date.UTC(9999, 0)
const isTime = value => Number.isInteger(value) && value >= 0 && value <= LATEST_TIME

const OPEN_REPORTS = sql`from forum_reports r where r.post_id = p.id and r.status = 'open'`

export const announceQueue = (tx, post, change) =>
  announce(tx, MODERATORS, { event: `report.${change}`, ...targetOf(post) })

export const countQueue = async db =>
  (await rowOf(db, sql`select count(*)::int from forum_posts where reported_at is not null`)).count

/**
 * The posts `other` that only reporters of post `p` have hidden. One that anybody else reported too, or whose own
 * words were flagged, is left for a moderator to read.
 */
export const HIDDEN_BY_SAME_REPORTERS = sql`
  from forum_posts other
  where p.status = 'under_review' and other.id <> p.id and other.status = 'under_review' and other.flagged_for is null
    and other.id in (
      select post_id from forum_reports where status = 'open' and reporter_id in (select r.reporter_id ${OPEN_REPORTS}))
    and not exists (
      select from forum_reports where post_id = other.id and status = 'open'
        and reporter_id not in (select r.reporter_id ${OPEN_REPORTS}))`

function describeCard (row) {
  const deleted = row.status === 'deleted'
  return {
    ...targetOf(row),
    threadId: row.thread_id,
    threadTitle: row.thread_title,
    number: row.number,
    author: describeAuthor(row.pseudonym, row.avatar_key),
    authorStanding: describeStanding(row),
    status: row.status,
    flaggedFor: row.flagged_for,
    alsoHiddenCount: row.also_hidden_count,
    deleted,
    title: row.title,
    body: deleted ? null : row.body,
    reportedTexts: row.reported_texts ?? [],
    context: row.context ? excerptOf(row.context) : null,
    reasons: row.reasons ?? [],
    reportCount: row.report_count,
    firstReportedAt: row.reported_at,
    authorRecord: row.pseudonym && {
      joinedAt: row.joined_at,
      postCount: row.post_count,
      removedCount: row.removed_count,
      suspended: row.suspended
    }
  }
}

export async function listQueue (db, cursor) {
  const [time = 0, seq = 0] = readCursor(cursor, isTime, isPosition)
  // The day of joining is enough, and an exact time could be matched with a sign-in.
  const rows = await rowsOf(db, sql`
    select p.id, p.seq, p.number, p.thread_id, p.status, p.title, p.body, p.reported_at,
      author.pseudonym, author.avatar_key,
      date_trunc('day', author.created_at, 'UTC') as joined_at, author.suspension_reason is not null as suspended,
      record.post_count, record.removed_count, p.flagged_for, ${standingOf(sql`p.author_id`)} as standing,
      (select count(*)::int ${HIDDEN_BY_SAME_REPORTERS}) as also_hidden_count,
      (select title from forum_posts where id = p.thread_id) as thread_title,
      (select ${startOf(sql`body`)} from forum_posts
        where p.number > 0 and id = coalesce(p.quote_id, p.thread_id)) as context,
      (select count(distinct r.reporter_id)::int ${OPEN_REPORTS}) as report_count,
      (select json_agg(given order by count desc, reason)
        from (select r.reason, count(*) ${OPEN_REPORTS} group by r.reason) given) as reasons,
      (select json_agg(json_build_object('title', title, 'body', body) order by revision)
        from (select distinct r.revision, r.title, r.body ${OPEN_REPORTS}
          and (r.title, r.body) is distinct from (p.title, p.body)) versions
      ) as reported_texts
    from (
      select * from forum_posts
      where reported_at is not null and (reported_at, seq) > (${new Date(time)}::timestamptz, ${seq}::int)
      order by reported_at, seq limit ${PAGE_AND_ONE}
    ) p ${joinAuthor},
    lateral (
      select count(*)::int as post_count, count(*) filter (where status = 'removed')::int as removed_count
      from forum_posts where author_id = p.author_id
    ) record
    order by p.reported_at, p.seq`)
  return pageOf(rows, describeCard, row => [row.reported_at.getTime(), row.seq])
}
