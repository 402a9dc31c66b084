import { StackActions, useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { entryChange } from '../../../../shared/debts/changes.js'
import { debtAfter } from '../../../../shared/debts/debt.js'
import { ENTRY_LABELS } from '../../../../shared/debts/labels.js'
import { describeExcess, duesFrom, offeredAmount } from '../../../../shared/debts/paying.js'
import { paymentSchema } from '../../../../shared/debts/records.js'
import { formatMoney } from '../../../../shared/money.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useFound } from '../../../hooks/useFound.js'
import { newId } from '../../../platform/ids'
import { Chip, RecordForm, Row, goBack, showUndoBar, useForm } from '../../Common/index.js'
import { Missing, withDebt } from '../withDebt.jsx'
import { DeleteEntryButton } from './DeleteEntryButton.jsx'
import { MissingCharge } from './MissingCharge.jsx'
import { paymentFields } from './paymentFields.js'
import { PaymentHero } from './PaymentHero.jsx'
import { paymentRules } from './paymentRules.js'

const MOST_DUES_AHEAD = 31

/** A link may name a due that has since been covered or moved. The form then starts at the next one. */
function newPaymentValues (debt, link) {
  const [linked] = duesFrom(debt, link.dueOn)
  const dueOn = linked?.left > 0 ? linked.day : debt.nextDue?.day
  const dues = duesFrom(debt, dueOn, Math.max(1, Math.min(Number(link.count) || 1, debt.unpaidDues.length + MOST_DUES_AHEAD)))
  const method = debt.payments.at(-1)?.record.method
  const amount = Number.isInteger(link.amount) ? Math.min(link.amount, debt.balance) : offeredAmount(debt, dues)
  return { amount, paidOn: debt.today, dueOn, count: Math.max(1, dues.length), alreadyCounted: false, method }
}

function savedPaymentValues ({ record, dueOn }) {
  const { amount, paidOn, alreadyCounted = false, method, reference, note } = record
  return { amount, amountTyped: true, paidOn, dueOn: dueOn ?? record.dueOn, alreadyCounted, method, reference, note }
}

function PaymentEditor ({ debt, entry, link }) {
  const navigation = useNavigation()
  const { save, now } = useDebtActions()
  const [{ id, initial }] = useState(() => ({ id: entry?.key ?? newId(), initial: entry ? savedPaymentValues(entry) : newPaymentValues(debt, link) }))
  const unpaid = useMemo(() => (entry ? debtAfter(debt, [{ collection: 'payments', id, deleted: true }]) : debt), [debt, entry, id])
  const fields = useMemo(() => paymentFields(unpaid, initial, entry?.record), [unpaid, initial, entry])
  const { toData, dateProblem, changesFor, foresee } = useMemo(() => paymentRules({ debt, unpaid, id, initial, now }), [debt, unpaid, id, initial, now])
  const [excess, setExcess] = useState(0)

  function check (_, values) {
    const paidOn = dateProblem(values)
    if (paidOn) return { paidOn }
    const outcome = foresee(values)
    setExcess(outcome.excess)
    return { amount: outcome.excess > 0 && describeExcess(outcome.excess) }
  }

  function onSave (_, values) {
    showUndoBar(entry ? 'Payment changed.' : `${formatMoney(values.amount)} payment saved.`, save(changesFor(values)))
    // The detail celebrates a cleared debt. A tab that is settled every payday is no occasion.
    if (foresee(values).clears && !debt.schedule?.inFull) navigation.dispatch(StackActions.popTo('DebtDetail', { debtId: debt.id }))
    else goBack()
  }

  const form = useForm({ fields, initial, schema: paymentSchema, toData, check, onSave })

  function addMissingCharge (kind) {
    const charge = entryChange(debt, 'adjustments', { id: newId(), kind, amount: excess, day: form.values.paidOn }, now())
    showUndoBar(`${ENTRY_LABELS[kind]} added. Now save the payment.`, save([charge]))
    setExcess(0)
    form.setValues({})
  }

  const exceeds = form.errors.amount === describeExcess(excess)
  const wholeBalance = !entry && debt.balance > 0 && form.values.amount !== debt.balance && (
    <Row><Chip onPress={() => form.setValues({ amount: debt.balance, amountTyped: true })}>Pay the whole balance</Chip></Row>
  )
  return (
    <RecordForm
      title={entry ? 'Edit payment' : 'Record payment'}
      form={form}
      actions={entry && <DeleteEntryButton form={form} collection='payments' id={id} label='Delete payment' message='Payment deleted.' />}
      intro={<PaymentHero debt={debt} values={form.values} foresee={foresee} />}
      after={{ amount: <>{wholeBalance}{exceeds && <MissingCharge excess={excess} onAdd={addMissingCharge} />}</> }}
    />
  )
}

function PaymentForm ({ debt, entryKey, ...link }) {
  const entry = useFound(() => debt.payments.find(({ key }) => key === entryKey))
  return entryKey && !entry ? <Missing what='payment' /> : <PaymentEditor debt={debt} entry={entry} link={link} />
}

export default withDebt(PaymentForm)
