import { t } from '@lingui/core/macro'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { cached } from '../../../../shared/cached.js'
import { formatNearDay } from '../../../../shared/calendar.js'
import { entryChange } from '../../../../shared/debts/changes.js'
import { refuseFuture } from '../../../../shared/debts/dateChecks.js'
import { previewPayment } from '../../../../shared/debts/paying.js'
import { offerOfLink } from '../../../../shared/debts/paymentOffer.js'
import { paymentSchema } from '../../../../shared/debts/records.js'
import { formatMoney } from '../../../../shared/money.js'
import { findProblems } from '../../../../shared/records/fields.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useFound } from '../../../hooks/useFound.js'
import { newId } from '../../../platform/ids'
import { changedFields } from '../../Common/Form/changedFields.js'
import { Notice, RecordForm, goBack, showUndoBar, useForm } from '../../Common/index.js'
import { Missing, withDebt } from '../withDebt.jsx'
import { DeleteEntryButton } from './DeleteEntryButton.jsx'
import { describeExcess } from './describeExcess.js'
import { MissingCharge } from './MissingCharge.jsx'
import { OwedBand } from './OwedBand.jsx'
import { PaymentQuestions, QuickAmounts } from './PaymentChoices.jsx'
import { PaymentCover } from './PaymentCover.jsx'
import { paymentFields } from './paymentFields.js'

const paymentIn = ({ amount, paidOn, dueOn, extra, alreadyCounted, eachOnItsDay, paidBy, method, reference, note }) =>
  ({ amount, paidOn, dueOn, extra, alreadyCounted, eachOnItsDay, paidBy, method, reference, note })

function newPaymentValues (debt, link) {
  const method = debt.payments.findLast(({ record }) => record)?.record.method
  return { ...offerOfLink(debt, link), isOffer: link.amount === undefined, paidOn: debt.today, method }
}

/** `preview(values)` is falsy while the values cannot be saved. The form shows it, so a save finds it worked out. */
function paymentRules ({ debt, id, initial, isNew, now }) {
  const toData = values => ({ ...paymentIn(values), debtId: debt.id })
  const dateProblem = ({ paidOn }) => paidOn !== initial.paidOn && refuseFuture(paidOn, debt.today)
  const preview = cached(values => {
    if (findProblems(paymentSchema, toData(values)) || dateProblem(values)) return false
    const typed = isNew ? paymentIn(values) : changedFields(paymentIn(initial), paymentIn(values))
    return previewPayment(debt, { ...typed, id }, now())
  })
  return { toData, dateProblem, preview }
}

function CoveredNotice ({ day, today }) {
  const date = formatNearDay(day, today)
  return <Notice tone='good' title={t`The due of ${date} is already covered.`}>{t`You do not need to pay it again.`}</Notice>
}

function DoubleNotice ({ payment, today }) {
  const amount = formatMoney(payment.amount)
  const date = formatNearDay(payment.paidOn, today)
  return <Notice tone='warning'>{t`You already recorded ${amount} on ${date}. Save only if you paid it twice.`}</Notice>
}

function PaymentEditor ({ debt, record, link }) {
  const navigation = useNavigation()
  const { save, now } = useDebtActions()
  const debts = useDebts()
  const isNew = !record
  const mayHavePaid = other => other.id !== debt.id && (other.status === 'active' || other.id === record?.paidBy)
  const [{ id, initial, fields }] = useState(() => ({
    id: record?.id ?? newId(),
    initial: record ?? newPaymentValues(debt, link),
    fields: paymentFields(debts.filter(mayHavePaid))
  }))
  const { toData, dateProblem, preview } = useMemo(
    () => paymentRules({ debt, id, initial, isNew, now }),
    [debt, id, initial, isNew, now]
  )

  function check (_, values) {
    const paidOn = dateProblem(values)
    if (paidOn) return { paidOn }
    const { excess } = preview(values)
    return { amount: excess > 0 && describeExcess(excess) }
  }

  function onSave (_, values) {
    const { changes, lowerMinimum = [], clears } = preview(values)
    const amount = formatMoney(values.amount)
    const undo = save(values.wasMinimum ? [...changes, ...lowerMinimum] : changes)
    showUndoBar(isNew ? t`${amount} payment saved.` : t`Payment changed.`, undo)
    // The debt's page celebrates its end. A tab that is settled every payday is no occasion.
    if (clears && !debt.schedule?.inFull) navigation.dispatch(StackActions.popTo('DebtDetail', { debtId: debt.id }))
    else goBack()
  }

  const form = useForm({ fields, initial, schema: paymentSchema, toData, check, onSave })
  // A frame behind the typing, so that a key never waits for the ledger.
  const drawnValues = useAfterPaint(form.values, form.values)
  const shown = preview(drawnValues)

  function addMissingCharge (kind) {
    const charge = entryChange(debt, 'adjustments', { id: newId(), kind, amount: shown.excess, day: form.values.paidOn }, now())
    showUndoBar(t`Charge added. Now save the payment.`, save([charge]))
    form.setValues({})
  }

  const after = {
    amount: (
      <>
        {shown?.mayBeDouble && <DoubleNotice payment={drawnValues} today={debt.today} />}
        {isNew && <QuickAmounts debt={debt} amount={form.values.amount} onChoose={form.setValues} />}
        {isNew && form.errors.amount && shown?.excess > 0
          ? <MissingCharge debt={debt} excess={shown.excess} onAdd={addMissingCharge} />
          : <PaymentCover preview={shown} today={debt.today} onChange={way => form.setValues({ ...way, isOffer: false })} />}
      </>
    ),
    paidOn: shown && (
      <PaymentQuestions preview={shown} values={form.values} isNew={isNew} today={debt.today} onChange={form.setValues} />
    )
  }
  const remove = record && (
    <DeleteEntryButton
      form={form}
      debt={debt}
      collection='payments'
      id={id}
      label={t`Delete payment`}
      message={t`Payment deleted.`}
    />
  )
  return (
    <RecordForm
      title={isNew ? t`Record payment` : t`Edit payment`}
      form={form}
      actions={remove}
      intro={<><OwedBand debt={debt} />{initial.coveredOn && <CoveredNotice day={initial.coveredOn} today={debt.today} />}</>}
      after={after}
    />
  )
}

function PaymentForm ({ debt, entryKey, ...link }) {
  const record = useFound(() => debt.sources.payments.find(({ id }) => id === entryKey))
  return entryKey && !record
    ? <Missing title={t`This payment is not here.`} />
    : <PaymentEditor debt={debt} record={record} link={link} />
}

export default withDebt(PaymentForm)
