// The yup pieces that record schemas are made of. A message is shown beside its field, so it names no field.
import * as yup from 'yup'
import { isDay } from '../calendar.js'
import { MAX_CENTAVOS, formatMoney } from '../money.js'

const NEEDED = 'Fill this in.'

yup.setLocale({
  mixed: { required: NEEDED, defined: NEEDED, notNull: NEEDED, notType: 'This is not the right kind of value.' }
})

export const text = (longest, shortest = 0) => yup.string()
  .min(shortest, `Use at least ${shortest} characters.`)
  .max(longest, `Use at most ${longest} characters.`)

export const wholeNumber = (least, most) => {
  const message = `Enter a whole number from ${least} to ${most}.`
  return yup.number().test('range', message, value => value == null || (Number.isInteger(value) && value >= least && value <= most))
}

export const centavos = (least = 0) => yup.number().test(
  'centavos',
  `Enter an amount from ${formatMoney(least)} to ${formatMoney(MAX_CENTAVOS)}.`,
  value => value == null || (Number.isInteger(value) && value >= least && value <= MAX_CENTAVOS)
)

export const day = () => yup.string().test('day', 'Choose a date.', value => value == null || isDay(value))
export const clockTime = () => yup.string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.')
export const instant = () => yup.string().datetime('This is not a date and time.')
export const oneOf = values => yup.string().oneOf(values, 'Choose one of the options.')
export const flag = () => yup.boolean()
export const recordId = () => text(200, 1)
export const listOf = item => yup.array(item)
export const shape = fields => yup.object(fields)

/** What is wrong with `data`, as `{ field: message }`, or null when it is valid as it stands. */
export function findProblems (schema, data) {
  try {
    schema.validateSync(data, { strict: true, abortEarly: false, disableStackTrace: true })
    return null
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error
    return Object.fromEntries([...error.inner].reverse().map(({ path, message }) => [path ?? '', message]))
  }
}
