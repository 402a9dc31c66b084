// The yup pieces that record schemas are made of. A message is shown beside its field, so it names no field.
import * as yup from 'yup'
import { isDay } from '../calendar.js'
import { MAX_CENTAVOS, formatMoney } from '../money.js'
import { say } from '../words.js'

const NEEDED = /* i18n */ { id: 'field.needed', message: 'Fill this in.' }
const WRONG_KIND = /* i18n */ { id: 'field.wrongKind', message: 'This is not the right kind of value.' }
const NOT_A_DAY = /* i18n */ { id: 'field.notADay', message: 'Choose a date.' }
const NOT_A_TIME = /* i18n */ { id: 'field.notATime', message: 'Choose a time.' }
const NOT_AN_INSTANT = /* i18n */ { id: 'field.notAnInstant', message: 'This is not a date and time.' }
const NOT_AN_OPTION = /* i18n */ { id: 'field.notAnOption', message: 'Choose one of the options.' }

yup.setLocale({ mixed: { required: NEEDED, defined: NEEDED, notNull: NEEDED, notType: WRONG_KIND } })

export const text = (longest, shortest = 0) => yup.string()
  .min(shortest, /* i18n */ { id: 'field.tooShort', message: 'Use at least {shortest} characters.', values: { shortest } })
  .max(longest, /* i18n */ { id: 'field.tooLong', message: 'Use at most {longest} characters.', values: { longest } })

const isWholeWithin = (least, most) => value => value == null || (Number.isInteger(value) && value >= least && value <= most)

export const wholeNumber = (least, most) => yup.number().test(
  'range',
  /* i18n */ { id: 'field.wholeNumber', message: 'Enter a whole number from {least} to {most}.', values: { least, most } },
  isWholeWithin(least, most)
)

const amountOutside = (least, most) =>
  (/* i18n */ { id: 'field.amount', message: 'Enter an amount from {least} to {most}.', values: { least, most } })

export const centavos = (least = 0) => yup.number()
  .test('centavos', amountOutside(formatMoney(least), formatMoney(MAX_CENTAVOS)), isWholeWithin(least, MAX_CENTAVOS))

export const day = () => yup.string().test('day', NOT_A_DAY, value => value == null || isDay(value))
export const clockTime = () => yup.string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: NOT_A_TIME })
export const instant = () => yup.string().datetime({ message: NOT_AN_INSTANT })
export const oneOf = values => yup.string().oneOf(values, NOT_AN_OPTION)
export const flag = () => yup.boolean()
export const recordId = () => text(200, 1)
export const listOf = item => yup.array(item)
export const shape = fields => yup.object(fields)

/** What is wrong with `data` as it stands, as a list of `[field, Message]` with one for each field at fault. */
export function listProblems (schema, data) {
  try {
    schema.validateSync(data, { strict: true, abortEarly: false, disableStackTrace: true })
    return []
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error
    return [...new Map([...error.inner].reverse().map(({ path, message }) => [path ?? '', message]))]
  }
}

/** The same as `{ field: text }` in the language in use, or null when nothing is wrong. */
export function findProblems (schema, data) {
  const problems = listProblems(schema, data)
  return problems.length > 0 ? Object.fromEntries(problems.map(([field, message]) => [field, say(message)])) : null
}
