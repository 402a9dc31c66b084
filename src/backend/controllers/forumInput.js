import { CONTACT_MESSAGE } from '../../shared/forum/contactDetails.js'
import { listProblems } from '../../shared/records/fields.js'
import { tidyText } from '../../shared/text.js'
import { Refusal } from '../errors.js'
import { isPosition } from '../services/paging.js'
import { checked } from './input.js'

const LONGEST_QUERY_VALUE = 500
const ONE_LINE_FIELDS = ['title', 'reason', 'name', 'aliases', 'redFlags', 'links']

const REPEATED_PARAMETER = /* i18n */ { id: 'forum.repeatedParameter', message: 'Give each query parameter once.' }
const LONG_QUERY = /* i18n */ {
  id: 'forum.longQuery', message: 'Search with at most {longest} characters.', values: { longest: LONGEST_QUERY_VALUE }
}
const NOT_WHOLE = /* i18n */ { id: 'forum.notWhole', message: 'Use a whole number.' }
const UNFIT_ID = /* i18n */ { id: 'forum.unfitId', message: 'Use a random id made of letters, digits and hyphens.' }
const notAmong = choices => (/* i18n */ { id: 'forum.notAmong', message: 'Use one of {choices}.', values: { choices } })

// PostgreSQL cannot store a NUL or half a surrogate pair.
const storable = text => text.replaceAll('\0', '').toWellFormed()

function tidy (field, value) {
  if (typeof value !== 'string') return value
  const text = storable(value)
  if (field === 'body') return text.replace(/\r\n?/g, '\n').trim()
  return ONE_LINE_FIELDS.includes(field) ? tidyText(text) : text
}

/** The schema's fields of the request's body, checked as they will be stored. */
export function readBody (schema, { body = {} }) {
  const given = Object.keys(schema.fields).filter(field => body[field] !== undefined)
  const fields = Object.fromEntries(given.map(field => {
    const value = body[field]
    return [field, Array.isArray(value) ? value.map(item => tidy(field, item)) : tidy(field, value)]
  }))
  const problems = listProblems(schema, fields)
  if (problems.length === 0) return fields
  if (problems.some(([, message]) => message === CONTACT_MESSAGE)) throw new Refusal(400, CONTACT_MESSAGE)
  return checked(schema, fields)
}

/** The query's values as text. An empty one counts as left out. */
export function readQuery (req) {
  const given = Object.entries(req.query).filter(([, value]) => value !== '')
  if (given.some(([, value]) => typeof value !== 'string')) throw new Refusal(400, REPEATED_PARAMETER)
  if (given.some(([, value]) => value.length > LONGEST_QUERY_VALUE)) throw new Refusal(400, LONG_QUERY)
  return Object.fromEntries(given.map(([name, value]) => [name, storable(value)]))
}

export const readId = req => storable(req.params.id)

export function readNumber (text, name) {
  if (!/^\d+$/.test(text) || !isPosition(Number(text))) throw new Refusal(400, NOT_WHOLE, name)
  return Number(text)
}

export function readChoice (value, choices, name) {
  if (value !== undefined && !choices.includes(value)) throw new Refusal(400, notAmong(choices.join(', ')), name)
  return value
}

/** A new post's id becomes part of an address, where "similar" and ".." mean something else. */
const isFitId = id => /^[\w-][\w.:-]*$/.test(id) && id.toLowerCase() !== 'similar'

export function readNewPost (schema, req) {
  const fields = readBody(schema, req)
  if (fields.id !== undefined && !isFitId(fields.id)) throw new Refusal(400, UNFIT_ID, 'id')
  return fields
}
