// The interest that a row of a debt sheet gives, as the debt form's values.
import { readRate, scaleRate } from '../typedRate.js'
import { ratePeriodIn } from './headings.js'

const FRACTION = /^0?[.,]\d+$/

const FLAT_INTEREST = /* i18n */ { id: 'debts.import.flatInterest', message: 'This kind of interest is added once, at the start. Check that the balance is all that is left to repay.' }

/** A rate that does not say whether it is monthly or yearly, or that may be a fraction. */
function isOpen (text) {
  const { value, per } = readRate(text)
  if (value === '0') return false
  return FRACTION.test(text) || (value !== undefined && per === undefined)
}

/**
 * What only the borrower can say about the sheet's rates: `{ example, per, mayBeFractions }`, or nothing if every
 * rate is plain. `per` is what the heading suggests. A column of 0.03 and 0.025 is often 3% and 2.5%.
 */
export function rateQuestionOf ({ rows }) {
  const open = rows.filter(({ cells }) => cells.rate && isOpen(cells.rate))
  if (open.length === 0) return undefined
  const [{ cells, headings }] = open
  const mayBeFractions = open.every(row => FRACTION.test(row.cells.rate))
  return { example: cells.rate, per: ratePeriodIn(headings.rate), mayBeFractions }
}

/** The question was about the first section's rates. A later one whose heading says otherwise keeps its own period. */
function answersFor (headings, { answers, question }) {
  const own = ratePeriodIn(headings.rate)
  return own && own !== question?.per ? { ...answers, ratePer: own } : answers
}

function readRateCell (text, { ratePer, ratesAreFractions }) {
  const { value, per = ratePer, problem } = readRate(text)
  if (problem) return { problem }
  const ratePct = ratesAreFractions && FRACTION.test(text) ? scaleRate(value, 100, 1) : value
  return { value: { interest: per ?? 'month', ratePct } }
}

/** `{ interest, ratePct }`. No rate is charged on amounts that already hold the interest. */
export function readInterest ({ cells, headings, read, mark }, { kind, isInAmounts }, context) {
  const rate = read('rate', 'ratePct', text => readRateCell(text, answersFor(headings, context)))
  if (isInAmounts) return { ...rate, interest: 'included' }
  if (!cells.rate) return { interest: 'unknown' }
  // The rate's field stays in the form, to be typed again.
  if (!rate) return { interest: context.answers.ratePer ?? 'month' }

  const isFlat = kind === 'fiveSix' || /add.?on/i.test(headings.rate)
  if (!isFlat || rate.ratePct === '0') return rate
  mark('interest', FLAT_INTEREST)
  return { ...rate, interest: 'included' }
}
