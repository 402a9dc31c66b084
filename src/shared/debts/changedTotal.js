// A loan that was typed as its payments got its total from them, so a change to them may be a change to it.
import { sumBy } from '../money.js'
import { ASKS } from './debtQuestions.js'
import { isRevolving } from './kinds.js'
import { termsHistory } from './terms.js'

const scheduleText = ({ minPayment, schedule }) => JSON.stringify([minPayment, schedule])

/** The payments are still those first typed, whatever became of the due day, the rate or the late charges. */
export const hasOneSchedule = record => termsHistory(record).every(terms => scheduleText(terms) === scheduleText(record))

const sumOf = dues => sumBy(dues, due => due.amount ?? 0)

function fromList ({ originalAmount, openingBalance }, before, after) {
  if (sumOf(before) !== openingBalance) return undefined
  const paidBeforeAdded = Math.max(0, originalAmount - openingBalance)
  return { originalAmount: paidBeforeAdded + sumOf(after), openingBalance: sumOf(after) }
}

function fromInstalment ({ originalAmount, openingBalance }, before, after) {
  const counts = [originalAmount / before, openingBalance / before]
  if (!after || !counts.every(Number.isInteger)) return undefined
  return { originalAmount: counts[0] * after, openingBalance: counts[1] * after }
}

/**
 * The `{ originalAmount, openingBalance }` that the edited payments add up to, if the payments with which the form
 * `opened` added up to the stored ones and these no longer do.
 */
export function changedTotal ({ record }, opened, values) {
  if (!hasOneSchedule(record) || values.every !== opened.every) return undefined
  const isRetyped = values.balance !== opened.balance || values.originalAmount !== opened.originalAmount
  if (isRetyped) return undefined

  const isEven = ASKS.instalment(values) && record.interestIncluded && !isRevolving(record)
  let total
  if (values.every === 'list') total = fromList(record, opened.dues, values.dues)
  else if (isEven) total = fromInstalment(record, opened.instalment, values.instalment)
  return total?.openingBalance === record.openingBalance ? undefined : total
}
