import { StackActions, useNavigation } from '@react-navigation/native'
import { useMemo, useRef, useState } from 'react'
import { entryChange } from '../../../../shared/debts/changes.js'
import { refuseFuture } from '../../../../shared/debts/dateChecks.js'
import { debtAfter } from '../../../../shared/debts/debt.js'
import { ENTRY_LABELS } from '../../../../shared/debts/labels.js'
import { describeExcess, duesFrom, offeredAmount, outcomeOf, paymentChanges } from '../../../../shared/debts/paying.js'
import { paymentSchema } from '../../../../shared/debts/records.js'
import { formatMoney } from '../../../../shared/money.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useFound } from '../../../hooks/useFound.js'
import { newId } from '../../../platform/ids'
import { Chip, Hero, RecordForm, Row, goBack, showUndoBar, useForm } from '../../Common/index.js'
import { Missing, withDebt } from '../withDebt.jsx'
import { DeleteEntryButton } from './DeleteEntryButton.jsx'
import { MissingCharge } from './MissingCharge.jsx'
import { paymentFields } from './paymentFields.js'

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
  const [excess, setExcess] = useState(0)
  // What the check worked out, so that the save need not run the ledger again.
  const checked = useRef(null)

  function changesFor ({ count, amountTyped, alreadyCounted, ...payment }) {
    const dues = count > 1 ? duesFrom(unpaid, payment.dueOn, count) : []
    return paymentChanges(debt, { ...payment, id, alreadyCounted: alreadyCounted || undefined }, dues, now())
  }

  function check (_, values) {
    const paidOn = values.paidOn !== initial.paidOn && refuseFuture(values.paidOn, debt.today)
    if (paidOn) return { paidOn }
    const changes = changesFor(values)
    const outcome = outcomeOf(debt, changes)
    checked.current = { changes, ...outcome }
    setExcess(outcome.excess)
    return { amount: outcome.excess > 0 && describeExcess(outcome.excess) }
  }

  function onSave (_, values) {
    const { changes, clears } = checked.current
    showUndoBar(entry ? 'Payment changed.' : `${formatMoney(values.amount)} payment saved.`, save(changes))
    // The detail celebrates a cleared debt. A tab that is settled every payday is no occasion.
    if (clears && !debt.schedule?.inFull) navigation.dispatch(StackActions.popTo('DebtDetail', { debtId: debt.id }))
    else goBack()
  }

  const form = useForm({ fields, initial, schema: paymentSchema, toData: values => ({ ...values, debtId: debt.id }), check, onSave })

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
      intro={<Hero label={`You owe ${debt.lenderName}`} figure={formatMoney(debt.balance)} />}
      after={{ amount: <>{wholeBalance}{exceeds && <MissingCharge excess={excess} onAdd={addMissingCharge} />}</> }}
    />
  )
}

function PaymentForm ({ debt, entryKey, ...link }) {
  const entry = useFound(() => debt.payments.find(({ key }) => key === entryKey))
  return entryKey && !entry ? <Missing what='payment' /> : <PaymentEditor debt={debt} entry={entry} link={link} />
}

export default withDebt(PaymentForm)
