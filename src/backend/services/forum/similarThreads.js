import { joinSql, literal, rowsOf, sql } from '../../db/statements.js'
import { EMPTY_PAGE, pageOf } from '../paging.js'
import { joinOpening } from './columns.js'
import { describeSummary } from './describe.js'
import { RECENT_THREADS, lookUp, scanFor } from './search.js'
import { searchableWords } from './searchWords.js'
import { LISTED_COLUMNS, selectSummaries } from './summaries.js'
import { filteredThreads } from './threadLists.js'
import { shownTo } from './visibility.js'

const MOST_SHOWN = literal(5)
const MOST_KEY_WORDS = 4
const MOST_OLDER_THREADS = literal(300)

const FILLER_WORDS = new Set(`
  ang mga ako ikaw siya kami tayo kayo sila niya nila namin natin akin ito iyan iyon yung yun kung kasi pero para naman lang
  din rin daw raw ano paano pano bakit saan kailan sino may meron mayroon wala hindi pwede puwede dapat sana pag kapag nang
  the and for with from that this what how why when where who can does did are was has have not you your about any anyone
  should would will help please
`.trim().split(/\s+/))

function keyWordsOf (title) {
  const words = new Set(searchableWords(title).split(' ').filter(word => word.length > 2 && !FILLER_WORDS.has(word)))
  return [...words].sort((left, right) => right.length - left.length).slice(0, MOST_KEY_WORDS)
}

const pairsOf = words => words.flatMap((word, index) => words.slice(index + 1).map(other => [word, other]))
const titleHolds = words => lookUp(sql`p.title_words`, words.map(word => [word]))

/** Recent threads whose title shares a key word with this one, and older ones that share two. Most shared first. */
export async function findSimilarThreads (db, viewer, title) {
  const words = keyWordsOf(title)
  if (words.length === 0) return EMPTY_PAGE
  const pairs = words.length === 1 ? [words] : pairsOf(words)
  const shared = joinSql(words.map(word => sql`(${scanFor(sql`title_words`, [[word]])})::int`), sql`+`)

  const closest = sql`
    with older as materialized (
      select p.thread_seq as seq, p.title_words from forum_posts p
      where p.number = 0 and ${shownTo(sql`p`, viewer)} and (${joinSql(pairs.map(titleHolds), sql`or`)})
    ), closest as (
      select seq, ${shared} + similarity(title_words, ${searchableWords(title)}) as position
      from (
        (select t.seq, p.title_words ${filteredThreads(viewer, {})} order by t.seq desc limit ${literal(RECENT_THREADS)})
        union (select * from older order by ${shared} desc, seq desc limit ${MOST_OLDER_THREADS})
      ) titles
      where ${shared} > 0
      order by position desc, seq desc limit ${MOST_SHOWN}
    )
    select ${LISTED_COLUMNS}, closest.position
    from closest join forum_threads t on t.seq = closest.seq ${joinOpening}`
  const rows = await rowsOf(db, selectSummaries(viewer, closest), { replan: true })
  return pageOf(rows, describeSummary)
}
