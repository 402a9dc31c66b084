// The form for a stored debt, which also asks whether a change mends a mistake or starts today.
import { msg, t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../../shared/calendar.js'
import { changedTotal } from '../../../../../shared/debts/changedTotal.js'
import { isJustAdded, mayMendOpening } from '../../../../../shared/debts/debtEditing.js'
import { lastChangeOf, mendsTerms, termsDiffer } from '../../../../../shared/debts/editedTerms.js'
import { formatMoney } from '../../../../../shared/money.js'
import { optionsFrom } from '../../../Common/index.js'
import { debtFields } from './debtFields.js'
import { withChanges } from './fieldTools.js'

const TERMS_FROM_HINTS = {
  today: msg`Past dues and interest stay as they were.`,
  lastChange: msg`For a mistake in the terms that began on that day. The ones before it stay as they were.`,
  start: msg`For a mistake: past dues and interest are worked out again.`
}
const BALANCE_HINT = msg`A change here counts from today. To mend a mistake, tap the opening balance in the history.`

function termsFromOptions (debt) {
  const changedOn = lastChangeOf(debt)
  const date = changedOn < debt.today && formatNearDay(changedOn, debt.today)
  return optionsFrom({ today: msg`From today`, ...(date && { lastChange: t`From ${date}` }), start: msg`From the start` })
}

const totalField = (debt, opened) => ({
  name: 'totalFollows',
  kind: 'choice',
  label: msg`The total to repay`,
  hint: msg`Change it if the payments were typed wrongly before.`,
  options (values) {
    const [before, after] = [debt, changedTotal(debt, opened, values)].map(total => formatMoney(total.originalAmount))
    return [{ value: false, label: t`Stays ${before}` }, { value: true, label: t`Becomes ${after}` }]
  },
  when: values => changedTotal(debt, opened, values) !== undefined
})

const correctionFields = (debt, opened) => [
  {
    name: 'mendsOpening',
    kind: 'switch',
    label: msg`Change the opening balance to match`,
    hint () {
      const opening = formatMoney(debt.openingBalance)
      return t`It is ${opening} now. Turn this on if that amount was a mistake.`
    },
    when: values => mayMendOpening(debt, values)
  },
  {
    name: 'termsFrom',
    kind: 'choice',
    label: msg`The new terms apply`,
    options: () => termsFromOptions(debt),
    when: values => debt.trackedSince < debt.today && termsDiffer(opened, values) && !mendsTerms(debt, opened, values),
    hint: ({ termsFrom }) => TERMS_FROM_HINTS[termsFrom]
  },
  {
    name: 'dropsEarlierTerms',
    kind: 'switch',
    label: msg`The earlier terms were a mistake`,
    hint: msg`The terms in this form then apply from the start. Past dues and interest are worked out again.`,
    when: () => lastChangeOf(debt) !== undefined
  },
  {
    name: 'trackedSince',
    kind: 'date',
    label: msg`Day added`,
    hint: msg`Dues and interest count from this day.`,
    more: true
  }
]

/** `opened` are the values with which the form opened. */
export function editDebtFields (debt, opened) {
  const fields = withChanges(debtFields({ today: debt.today }), {
    balance: { hint: isJustAdded(debt) ? undefined : BALANCE_HINT },
    dues: { label: msg`Payments`, hint: undefined },
    behind: { label: msg`I was behind when I added this` },
    originalAmount: { more: false, follow: original => ({ mendsOpening: original < debt.originalAmount }) }
  })
  const afterPayments = fields.findIndex(({ name }) => name === 'dues') + 1
  return [
    ...fields.slice(0, afterPayments),
    totalField(debt, opened),
    ...fields.slice(afterPayments),
    ...correctionFields(debt, opened)
  ]
}
