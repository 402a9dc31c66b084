// Says whether data fits a yup schema, several times faster than yup's own validation, which builds paths, options
// and callbacks for every field. Plain rules are read from `describe()`. Any other is put to yup, once a value.
const AS_IT_STANDS = { strict: true, disableStackTrace: true }
const MOST_VALUES_REMEMBERED = 5000
const UTC_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

const TYPE_CHECKS = {
  string: value => typeof value === 'string',
  boolean: value => typeof value === 'boolean',
  number: value => typeof value === 'number' && !Number.isNaN(value),
  array: Array.isArray,
  object: value => typeof value === 'object' && !Array.isArray(value)
}

/** A check that is enough for a value to pass one described test, or undefined when only yup can tell. */
function shortcutFor (type, { name, params }) {
  const hasLength = type === 'string' || type === 'array'
  if (hasLength && name === 'min' && typeof params?.min === 'number') return value => value.length >= params.min
  if (hasLength && name === 'max' && typeof params?.max === 'number') return value => value.length <= params.max
  if (type === 'string' && name === 'required') return value => value.length > 0
  if (name === 'datetime' || name === 'datetime_offset') return value => UTC_INSTANT.test(value)
  if (name === 'datetime_precision' && params?.precision === undefined) return () => true
  return undefined
}

function checkOfMembers (schema) {
  if (schema.innerType) {
    const fits = quickCheckOf(schema.innerType)
    return list => list.every(item => fits(item, list))
  }
  const fields = Object.entries(schema.fields ?? {}).map(([name, field]) => ({ name, fits: quickCheckOf(field) }))
  return value => fields.every(({ name, fits }) => fits(value[name], value))
}

/** `ask`, with its answers kept for the values that records repeat: days, amounts and nothing at all. */
function remembering (ask) {
  const verdicts = new Map()
  return value => {
    if (typeof value === 'object' && value !== null) return ask(value)
    if (verdicts.size > MOST_VALUES_REMEMBERED) verdicts.clear()
    if (!verdicts.has(value)) verdicts.set(value, ask(value))
    return verdicts.get(value)
  }
}

/** `fits(value, parent)`. A rule that looks at another field must say so with `when`. */
export function quickCheckOf (schema) {
  if (schema.deps.length > 0) return (value, parent) => schema.resolve({ value, parent }).isValidSync(value, AS_IT_STANDS)

  const fitsSlowly = remembering(value => schema.isValidSync(value, AS_IT_STANDS))
  const { type, tests, oneOf, notOneOf } = schema.describe()
  const shortcuts = [TYPE_CHECKS[type], ...tests.map(test => shortcutFor(type, test))]
  if (shortcuts.includes(undefined) || oneOf.length > 0 || notOneOf.length > 0) return fitsSlowly

  if (type === 'object' || type === 'array') shortcuts.push(checkOfMembers(schema))
  return value => (value != null && shortcuts.every(passes => passes(value))) || fitsSlowly(value)
}
