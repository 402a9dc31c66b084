import { formatNearDay } from '../../../../shared/calendar.js'
import { describeWhenDue } from '../../../../shared/debts/dueRows.js'
import { METHOD_LABELS } from '../../../../shared/debts/labels.js'
import { balanceThatMayHold, duesFrom, duesToChoose, offeredAmount } from '../../../../shared/debts/paying.js'
import { frequencyOf } from '../../../../shared/debts/terms.js'
import { formatMoney } from '../../../../shared/money.js'
import { optionsFrom } from '../../Common/index.js'

const A_WEEK = 7
const ALREADY_COUNTED_OPTIONS = [{ value: false, label: 'No, take it off' }, { value: true, label: 'Yes, already in it' }]

function dueOption (due, today) {
  const date = formatNearDay(due.day, today)
  if (due.left === 0) return { value: due.day, label: `Extra, on top of ${date}`, detail: 'This due is already covered.' }
  return { value: due.day, label: `${date} · ${formatMoney(due.left)} left`, detail: describeWhenDue(due, today) }
}

/** How many dues one save may cover: one, all that have fallen, or a week of a daily debt. */
function countOptions (debt, count) {
  const isDaily = frequencyOf(debt) === 'day'
  const counts = new Set([1, count, debt.unpaidDues.length, isDaily ? A_WEEK : 1].filter(value => value > 0))
  const unit = isDaily ? 'day' : 'due'
  return [...counts].sort((left, right) => left - right).map(value => ({ value, label: `${value} ${unit}${value > 1 ? 's' : ''}` }))
}

/** `debt` is as it stands without the payment being edited, which is `existing`. */
export function paymentFields (debt, { dueOn, count }, existing) {
  const { today } = debt
  const dueOptions = duesToChoose(debt, dueOn).map(due => dueOption(due, today))
  const counts = existing ? [] : countOptions(debt, count)
  const namesDue = ({ paidOn }) => dueOptions.length > 0 && !(paidOn < debt.trackedSince)
  const holder = ({ paidOn }) => balanceThatMayHold(debt, paidOn, existing)

  function describeHolder (values) {
    const { kind, day, amount } = holder(values)
    return `Your ${kind === 'opening' ? 'opening balance' : 'statement'} of ${formatMoney(amount)} on ${formatNearDay(day, today)} came after this payment.`
  }

  // An amount that the borrower typed or saved is never replaced by an offer.
  const offerAgain = (_, values) => (values.amountTyped ? {} : { amount: offeredAmount(debt, duesFrom(debt, values.dueOn, values.count)) })

  return [
    { name: 'amount', kind: 'money', label: 'Amount', follow: amount => ({ amountTyped: amount !== undefined }) },
    { name: 'count', kind: 'choice', label: 'This pays for', options: counts, follow: offerAgain, when: values => counts.length > 1 && namesDue(values) },
    {
      name: 'eachOnItsDay',
      kind: 'switch',
      label: 'I paid each on its own day',
      when: values => values.count > 1 && namesDue(values) && values.dueOn < values.paidOn
    },
    { name: 'paidOn', kind: 'date', label: 'Date' },
    { name: 'alreadyCounted', kind: 'choice', label: 'Already in that balance?', options: ALREADY_COUNTED_OPTIONS, when: holder, hint: describeHolder },
    { name: 'dueOn', kind: 'select', label: ({ count }) => (count > 1 ? 'First due' : 'For the due of'), options: dueOptions, follow: offerAgain, when: namesDue },
    { name: 'method', kind: 'select', label: 'Paid through (optional)', options: [{ label: 'Not noted' }, ...optionsFrom(METHOD_LABELS)] },
    { name: 'reference', kind: 'text', label: 'Reference number (optional)', autoCapitalize: 'characters', autoCorrect: false },
    { name: 'note', kind: 'text', label: 'Note (optional)' }
  ]
}
