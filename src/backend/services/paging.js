import { literal } from '../db/statements.js'
import { Refusal } from '../errors.js'

export const PAGE_SIZE = 20

/** One row more than a page shows whether another page follows. */
export const PAGE_AND_ONE = literal(PAGE_SIZE + 1)

// More readers would leave the database's other connections idle while one of them works.
export const MOST_SHARING_A_QUERY = 8

export const LARGEST_POSITION = 2 ** 31 - 1
export const isPosition = value => Number.isInteger(value) && value >= 0 && value <= LARGEST_POSITION

export const writeCursor = keys => Buffer.from(JSON.stringify(keys)).toString('base64url')

function parse (cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'))
  } catch {
    return undefined
  }
}

/** The keys in a cursor, each passing its own check, or none for the first page. */
export function readCursor (cursor, ...checks) {
  if (!cursor) return []
  const keys = parse(cursor)
  if (Array.isArray(keys) && keys.length === checks.length && checks.every((isValid, index) => isValid(keys[index]))) return keys
  throw new Refusal(400, /* i18n */ { id: 'server.notAPage', message: 'This is not a page of this list. Start again from the top.' })
}

export const EMPTY_PAGE = { items: [], nextCursor: null }

/** `{ items, nextCursor }` from up to a page and one rows. */
export const pageOf = (rows, describe, keysOf) => ({
  items: rows.slice(0, PAGE_SIZE).map(describe),
  nextCursor: rows.length > PAGE_SIZE ? writeCursor(keysOf(rows[PAGE_SIZE - 1])) : null
})
