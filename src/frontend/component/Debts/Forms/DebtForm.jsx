import { t } from '@lingui/core/macro'
import { useCallback, useState } from 'react'
import { debtAfter, deriveDebt } from '../../../../shared/debts/debt.js'
import { debtEditChanges, findEditProblems } from '../../../../shared/debts/debtEditing.js'
import { newDebtData, newDebtValues } from '../../../../shared/debts/debtForm.js'
import { findNewDebtProblems } from '../../../../shared/debts/debtQuestions.js'
import { debtValues } from '../../../../shared/debts/debtValues.js'
import { paymentChanges } from '../../../../shared/debts/paying.js'
import { findRenewalProblems, renewalValues } from '../../../../shared/debts/renewal.js'
import { formatMoney } from '../../../../shared/money.js'
import { cycleOn, lastSingleDueDay, periodOf } from '../../../../shared/periods.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useProfile } from '../../../hooks/useProfile.js'
import { useToday } from '../../../hooks/useToday.js'
import { newId } from '../../../platform/ids'
import { Notice, RecordForm, goBackSaying, goTo, showUndoBar, useForm } from '../../Common/index.js'
import { withDebt } from '../withDebt.jsx'
import { editDebtFields } from './DebtFields/editDebtFields.js'
import { newDebtFields } from './DebtFields/newDebtFields.js'
import { DebtPreview } from './DebtPreview.jsx'

function RenewalNotice ({ debt }) {
  const balance = formatMoney(debt.balance)
  return (
    <Notice>
      {t`Enter the new loan. The ${balance} left on the old one moves into it, so count it in the amount received.`}
    </Notice>
  )
}

function draftOfNew (values, today) {
  const named = { ...values, lenderName: '-' }
  return findNewDebtProblems(named, today) ? undefined : deriveDebt({ id: 'draft', ...newDebtData(named, today) }, {}, today)
}

/** `renewed` is the debt that the new one pays off, if any. */
function NewDebt ({ debt: renewed }) {
  const today = useToday()
  const { payCycles } = useProfile()
  const { save, now } = useDebtActions()
  const [{ id, fields, initial }] = useState(() => ({
    id: newId(),
    fields: newDebtFields({ today, payCycle: cycleOn(payCycles, today) }).filter(({ name }) => !renewed || name !== 'kind'),
    initial: renewed ? renewalValues(renewed) : newDebtValues(today, lastSingleDueDay(periodOf(payCycles, today)))
  }))

  function onSave (values) {
    const added = { collection: 'debts', id, data: newDebtData(values, today) }
    if (!renewed?.balance) return goBackSaying(t`Debt added.`, save([added]))
    const move = { id: newId(), amount: renewed.balance, paidOn: today, paidBy: id }
    showUndoBar(t`Loan renewed.`, save([added, ...paymentChanges(renewed, move, now())]))
    goTo('Debts')
  }

  const check = values => (renewed ? findRenewalProblems(renewed, values) : findNewDebtProblems(values, today))
  const form = useForm({ fields, initial, check, onSave })
  const previewed = useAfterPaint(form.values, initial)
  const draftOf = useCallback(values => draftOfNew(values, today), [today])
  return (
    <RecordForm
      title={renewed ? t`Renew this loan` : t`Add a debt`}
      form={form}
      intro={renewed && <RenewalNotice debt={renewed} />}
    >
      <DebtPreview values={previewed} draftOf={draftOf} />
    </RecordForm>
  )
}

function DebtEditor ({ debt }) {
  const { save, now } = useDebtActions()
  const [{ opened, fields }] = useState(() => {
    const opened = debtValues(debt)
    return { opened, fields: editDebtFields(debt, opened) }
  })
  const changesOf = useCallback(
    values => debtEditChanges(debt, values, { opened, statementId: newId(), now: now() }),
    [debt, opened, now]
  )
  const form = useForm({
    fields,
    initial: opened,
    check: values => findEditProblems(debt, opened, values),
    onSave: values => goBackSaying(t`Changes saved.`, save(changesOf(values)))
  })
  const previewed = useAfterPaint(form.edited ? form.values : undefined)
  const draftOf = useCallback(
    values => (findEditProblems(debt, opened, values) ? undefined : debtAfter(debt, changesOf(values))),
    [debt, opened, changesOf]
  )
  return (
    <RecordForm title={t`Edit debt`} form={form}>
      <DebtPreview values={previewed} draftOf={draftOf} />
    </RecordForm>
  )
}

const EditDebt = withDebt(DebtEditor)
const RenewDebt = withDebt(NewDebt)

export default function DebtForm ({ route }) {
  const { debtId, renews } = route.params ?? {}
  if (debtId) return <EditDebt route={route} />
  return renews ? <RenewDebt route={{ params: { debtId: renews } }} /> : <NewDebt />
}
