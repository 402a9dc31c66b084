// A common word fills a page from the newest few hundred threads, where the trigram index would have to
// fetch most of the table. A word that those do not yield is rare, and then the index is quick.
import { joinSql, literal, rowOf, rowsOf, sql } from '../../db/statements.js'
import { EMPTY_PAGE, LARGEST_POSITION, PAGE_SIZE, isPosition, pageOf, readCursor } from '../paging.js'
import { joinAuthor, joinFollow, joinOpening, summaryColumns } from './columns.js'
import { describeSummary, excerptOf } from './describe.js'
import { fromFirstMatch, searchTerms } from './searchWords.js'
import { filteredThreads } from './threadLists.js'
import { shownTo } from './visibility.js'

export const RECENT_THREADS = 500

const closedUp = text => text.replaceAll(' ', '')

/** Most texts are ruled out in one pass, without their spaces, before each spelling is tried. Spellings hold no wildcard. */
function scanForTerm (column, spellings) {
  const [typed] = spellings
  if (spellings.length === 1) return sql`strpos(${column}, ${typed}) > 0`
  return sql`case when strpos(replace(${column}, ' ', ''), ${closedUp(typed)}) > 0
    then ${column} like any(${spellings.map(spelling => `%${spelling}%`)}::text[]) else false end`
}

/** Keeps the planner away from the trigram index. */
export const scanFor = (column, terms) => joinSql(terms.map(spellings => scanForTerm(column, spellings)), sql`and`)

/** Invites the index, which holds each text both closed up and as it is, so that one look finds every spelling. */
export function lookUp (column, terms) {
  const pieces = terms.map(([typed, ...spaced]) => (spaced.length > 0 ? closedUp(typed) : typed))
  const candidates = pieces.map(piece => sql`(replace(${column}, ' ', '') || ${column}) like ${`%${piece}%`}`)
  return joinSql([...candidates, scanFor(column, terms)], sql`and`)
}

const firstMatch = (viewer, terms, threadSeq) => sql`
  select hit.id, hit.number, hit.body from forum_posts hit
  where hit.thread_seq = ${threadSeq} and ${scanFor(sql`hit.words`, terms)} and ${shownTo(sql`hit`, viewer)}
  order by hit.number limit 1`

/** The ranks of results: threads that match in their title, then those that match anywhere else. */
const ranksFor = (viewer, terms) => [
  {
    matches: scanFor(sql`recent.title_words`, terms),
    posts: sql`hit.number = 0 and ${lookUp(sql`hit.title_words`, terms)}`,
    threads: sql`true`
  },
  {
    matches: sql`not (${scanFor(sql`recent.title_words`, terms)})
      and (select true from (${firstMatch(viewer, terms, sql`recent.seq`)}) found)`,
    posts: sql`${lookUp(sql`hit.words`, terms)} and ${shownTo(sql`hit`, viewer)}`,
    threads: sql`not (${scanFor(sql`p.title_words`, terms)})`
  }
]

const searchRecent = (db, threads, rank, { before, wanted }) => rowOf(db, sql`
  with recent as (
    select t.seq, p.title_words ${threads} and t.seq < ${before} order by t.seq desc limit ${literal(RECENT_THREADS)}
  )
  select count(*)::int as searched, min(seq) as oldest,
    array(select seq from (select * from recent order by seq desc offset 0) recent
      where ${rank.matches} limit ${wanted}) as found
  from recent`, { replan: true })

const searchIndex = (db, threads, rank, { before, wanted }) => rowsOf(db, sql`
  with hits as materialized (select distinct hit.thread_seq as seq from forum_posts hit where ${rank.posts})
  select seq from (select seq from hits where seq < ${before} order by seq desc offset 0) older
  where (select true ${threads} and t.seq = older.seq and ${rank.threads})
  limit ${wanted}`, { replan: true })

async function searchRank (db, threads, rank, { before, wanted }) {
  const { searched, oldest, found } = await searchRecent(db, threads, rank, { before, wanted })
  if (found.length === wanted || searched < RECENT_THREADS) return found
  const older = await searchIndex(db, threads, rank, { before: oldest, wanted: wanted - found.length })
  return [...found, ...older.map(row => row.seq)]
}

const describeResult = terms => row => ({
  ...describeSummary(row),
  match: {
    replyId: row.match_number > 0 ? row.match_id : null,
    number: row.match_number || null,
    excerpt: excerptOf(fromFirstMatch(row.match_body, terms))
  }
})

export async function searchThreads (db, viewer, { q, cursor, ...filters }) {
  const terms = searchTerms(q)
  const [firstRank = 0, firstBefore = LARGEST_POSITION] = readCursor(cursor, isPosition, isPosition)
  if (terms.length === 0) return EMPTY_PAGE

  const threads = filteredThreads(viewer, filters)
  const rankOf = new Map()
  for (const [index, rank] of ranksFor(viewer, terms).entries()) {
    const wanted = PAGE_SIZE + 1 - rankOf.size
    if (index < firstRank || wanted === 0) continue
    const before = index === firstRank ? firstBefore : LARGEST_POSITION
    for (const seq of await searchRank(db, threads, rank, { before, wanted })) rankOf.set(seq, index)
  }

  const rows = await rowsOf(db, sql`
    select ${summaryColumns(viewer)}, t.seq, hit.id as match_id, hit.number as match_number, hit.body as match_body
    from unnest(${[...rankOf.keys()]}::int[]) with ordinality chosen (seq, place)
      join forum_threads t on t.seq = chosen.seq ${joinOpening} ${joinAuthor} ${joinFollow(viewer)}
      join lateral (${firstMatch(viewer, terms, sql`t.seq`)}) hit on true
    where p.status = 'visible'
    order by chosen.place`)
  return pageOf(rows, describeResult(terms), row => [rankOf.get(row.seq), row.seq])
}
