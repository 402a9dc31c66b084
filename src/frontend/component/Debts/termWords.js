// A debt's terms in words.
import { plural, t } from '@lingui/core/macro'
import { formatNearDay, formatOrdinal, formatWeekday } from '../../../shared/calendar.js'
import { frequencyOf, instalmentOf, isDueInFull } from '../../../shared/debts/terms.js'
import { formatMoney } from '../../../shared/money.js'

export function describeWhen (terms, today) {
  const { secondDay, weekday: weekdayNumber, skipSundays, dueOn, list } = terms.schedule ?? {}
  const day = formatOrdinal(terms.dueDay)
  switch (frequencyOf(terms)) {
    case 'halfMonth': {
      const [first, second] = [terms.dueDay, secondDay].sort((left, right) => left - right).map(formatOrdinal)
      return t`Every ${first} and ${second}`
    }
    case 'twoWeeks': return t`Every two weeks`
    case 'week': {
      const weekday = formatWeekday(weekdayNumber)
      return t`Each ${weekday}`
    }
    case 'day': return skipSundays ? t`Every day but Sunday` : t`Every day`
    case 'once': {
      // An extension moves a debt's one due without changing its terms.
      const date = formatNearDay(terms.nextDue?.day ?? dueOn, today)
      return t`Once, on ${date}`
    }
    case 'list': return plural(list.length, { 1: 'On # set date', other: 'On # set dates' })
    default: return hasNoDate(terms) ? t`No due date` : t`Every ${day}`
  }
}

const hasNoDate = terms => !terms.schedule && terms.minPayment === 0 && !terms.statementDay

export function describePayment (terms) {
  if (frequencyOf(terms) === 'list') return t`As listed`
  if (isDueInFull(terms)) return t`The whole balance`
  const percent = terms.schedule?.percent
  const amount = formatMoney(instalmentOf(terms))
  if (percent) return t`${percent}% of the bill, at least ${amount}`
  if (instalmentOf(terms) > 0) return amount
  return terms.statementDay ? t`What is billed` : t`No payment set`
}

/** "₱1,000.00 · Every 20th". */
export function describeSchedule (terms, today) {
  const when = describeWhen(terms, today)
  return hasNoDate(terms) ? when : `${describePayment(terms)} · ${when}`
}

export function describeRate ({ monthlyRatePct: rate, interestIncluded, rateUnknown }) {
  if (Number(rate) > 0) return t`${rate}% interest a month`
  if (interestIncluded) return t`Interest already included`
  return rateUnknown ? t`Rate not known` : t`No interest`
}

function describeDailyCharge ({ amountADay, percentADay, percentAMonth, of }) {
  const amount = amountADay && formatMoney(amountADay)
  if (amount) return t`${amount} a day`
  if (percentADay) {
    return of === 'balance' ? t`${percentADay}% of the balance a day` : t`${percentADay}% of the unpaid dues a day`
  }
  if (!percentAMonth) return undefined
  return of === 'balance' ? t`${percentAMonth}% of the balance a month` : t`${percentAMonth}% of the unpaid dues a month`
}

export function describeLateCharges ({ late }) {
  if (!late) return t`Not known`
  const fee = late.fee && formatMoney(late.fee)
  return [fee && t`${fee} for each missed due`, describeDailyCharge(late)].filter(Boolean).join(' + ') || t`None`
}
