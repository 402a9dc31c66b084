import { msg, t } from '@lingui/core/macro'
import { useState } from 'react'
import { formatNearDay, isDay } from '../../../../shared/calendar.js'
import { dueChange } from '../../../../shared/debts/changes.js'
import { refuseTooFar } from '../../../../shared/debts/dateChecks.js'
import { debtAfter } from '../../../../shared/debts/debt.js'
import { isDated } from '../../../../shared/debts/debtQuestions.js'
import { dueOfDay, duesBetween, remainingDues } from '../../../../shared/debts/dues.js'
import { centavos, day, shape } from '../../../../shared/records/fields.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useFound } from '../../../hooks/useFound.js'
import { RecordForm, Txt, goBackSaying, useForm } from '../../Common/index.js'
import { Missing, withDebt } from '../withDebt.jsx'
import { DeleteEntryButton } from './DeleteEntryButton.jsx'
import { describeExcess } from './describeExcess.js'
import { OwedBand } from './OwedBand.jsx'

const schema = shape({
  amount: centavos().when('isLast', { is: false, then: needed => needed.required() }),
  movedTo: day().required()
})

const FIELDS = [
  {
    name: 'notDeducted',
    kind: 'switch',
    label: msg`This was not deducted from my pay`,
    hint: msg`It then counts as unpaid until you record a payment.`,
    when: ({ isPayroll }) => isPayroll
  },
  { name: 'amount', kind: 'money', label: msg`Amount due`, when: ({ isLast }) => !isLast },
  { name: 'movedTo', kind: 'date', label: msg`Due date` }
]

/** The last due of a list asks for all that is left. Were it less, the rest would have no date. */
const isLastOfList = (debt, due) =>
  isDated(debt.schedule ?? {}) && ![...debt.unpaidDues, ...remainingDues(debt)].some(({ day }) => day > due.day)

/** A due that an extension made belongs to that extension, and does not follow a change of its own. */
function takesEffect (debt, due, { amount = due.amount, movedTo }) {
  if (amount === due.amount && movedTo === due.day) return true
  const after = debtAfter(debt, [dueChange(debt, due, { amount, movedTo })])
  return duesBetween(after, due.day, due.day)[0]?.amount !== due.amount
}

function DueEditor ({ debt, due }) {
  const { save } = useDebtActions()
  const { today } = debt
  const record = debt.sources.dueChanges.find(({ dueOn }) => dueOn === due.scheduledOn)
  const date = formatNearDay(due.day, today)

  function check ({ amount, movedTo }) {
    const mayBeOwed = Math.max(due.amount, debt.balance + due.paid + (due.interest ?? 0))
    const isMovedBack = movedTo !== due.day && movedTo < today
    const isExtended = debt.sources.adjustments.some(extension => extension.movedTo === due.day)
    if (isExtended && !takesEffect(debt, due, { amount, movedTo })) {
      return { '': t`An extension made this due. To change it, tap that extension in the history.` }
    }
    return {
      amount: amount > mayBeOwed && describeExcess(amount - mayBeOwed),
      movedTo: isMovedBack ? t`Choose today or a later date.` : refuseTooFar(movedTo, today)
    }
  }

  const [initial] = useState(() => ({
    amount: due.amount,
    movedTo: due.day,
    notDeducted: record?.notDeducted,
    isPayroll: debt.fromPay || due.fromPay,
    isLast: isLastOfList(debt, due)
  }))
  const form = useForm({
    fields: FIELDS,
    initial,
    schema,
    check,
    onSave: (_, __, changed) => goBackSaying(t`Due changed.`, save([dueChange(debt, due, changed)]))
  })
  const reset = record && (
    <DeleteEntryButton
      form={form}
      debt={debt}
      collection='dueChanges'
      id={record.id}
      label={t`Go back to the usual due`}
      message={t`The usual due is back.`}
    />
  )
  const about = <Txt tone='muted'>{t`This changes only the due of ${date}. What you owe in all stays the same.`}</Txt>
  return <RecordForm title={t`Change this due`} form={form} actions={reset} intro={<><OwedBand debt={debt} />{about}</>} />
}

function DueForm ({ debt, dueOn }) {
  const due = useFound(() => (isDay(dueOn) ? dueOfDay(debt, dueOn) : undefined))
  return due ? <DueEditor debt={debt} due={due} /> : <Missing title={t`This due is not here.`} />
}

export default withDebt(DueForm)
