import { keysToSearch, lenderKey } from '../../../shared/lenders/names.js'
import { literal, rowOf, rowsOf, sql } from '../../db/statements.js'
import { EMPTY_PAGE, PAGE_AND_ONE, isPosition, pageOf, readCursor } from '../paging.js'
import { describeLender } from './entries.js'

const MOST_SIMILAR = literal(5)
const LEAST_LIKENESS = 0.4

const isKey = value => typeof value === 'string' && lenderKey(value) === value

const holds = key => sql`exists (select from unnest(search_keys) known where strpos(known, ${key}) > 0)`

/** Names only. A warning belongs to one company, and a name that is merely spelled alike may be another's. */
const findSimilar = (db, key) => rowsOf(db, sql`
  select id, name from lenders,
    lateral (select max(greatest(similarity(known, ${key}), word_similarity(${key}, known) - 0.1)) as likeness
      from unnest(search_keys) known) best
  where removed_at is null and not ${holds(key)} and likeness >= ${LEAST_LIKENESS}
  order by likeness desc, company_key limit ${MOST_SIMILAR}`)

/** The first of the keys that some entry holds, else the last. */
async function chooseKey (db, keys) {
  if (keys.length === 1) return keys[0]
  const held = await rowOf(db, sql`
    select tried.key from unnest(${keys}::text[]) with ordinality tried (key, turn)
    where exists (select from lenders where removed_at is null and ${holds(sql`tried.key`)}) order by turn limit 1`)
  return held?.key ?? keys.at(-1)
}

export async function searchLenders (db, { q = '', cursor }) {
  const key = await chooseKey(db, keysToSearch(q))
  const [afterRank = 0, afterKey = ''] = readCursor(cursor, isPosition, isKey)
  if (!key && q.trim()) return { ...EMPTY_PAGE, similar: [] }

  const rows = await rowsOf(db, sql`
    select * from lenders, lateral (select case when ${key} = any(search_keys) then 0 else 1 end as rank) ranked
    where removed_at is null and ${holds(key)} and (rank, company_key) > (${afterRank}::int, ${afterKey}::text)
    order by rank, company_key limit ${PAGE_AND_ONE}`)
  const page = pageOf(rows, row => ({ ...describeLender(row), exact: row.rank === 0 }), row => [row.rank, row.company_key])
  return { ...page, similar: key && !cursor ? await findSimilar(db, key) : [] }
}
