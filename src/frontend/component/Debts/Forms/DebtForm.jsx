import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { debtEditChanges, debtValues, renewalValues } from '../../../../shared/debts/debtEditing.js'
import { newDebtData, newDebtValues } from '../../../../shared/debts/debtForm.js'
import { findDebtProblems } from '../../../../shared/debts/debtQuestions.js'
import { paymentChanges } from '../../../../shared/debts/paying.js'
import { formatMoney } from '../../../../shared/money.js'
import { cycleOn, lastSingleDueDay, periodOf } from '../../../../shared/periods.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useProfile } from '../../../hooks/useProfile.js'
import { useToday } from '../../../hooks/useToday.js'
import { newId } from '../../../platform/ids'
import { Notice, RecordForm, goBackSaying, goTo, showUndoBar, useForm } from '../../Common/index.js'
import { withDebt } from '../withDebt.jsx'
import { debtFields } from './debtFields.js'
import { DebtPreview } from './DebtPreview.jsx'

function RenewalNotice ({ debt }) {
  const balance = formatMoney(debt.balance)
  return (
    <Notice>
      {t`Enter the new loan. The ${balance} left on the old one moves into it, so count it in the amount received.`}
    </Notice>
  )
}

/** `renewed` is the debt that the new one pays off, if any. */
function NewDebt ({ debt: renewed }) {
  const today = useToday()
  const { payCycles } = useProfile()
  const { save, now } = useDebtActions()
  const [{ id, fields, initial }] = useState(() => ({
    id: newId(),
    fields: debtFields({ today, payCycle: cycleOn(payCycles, today) }),
    initial: renewed ? renewalValues(renewed) : newDebtValues(today, lastSingleDueDay(periodOf(payCycles, today)))
  }))

  function onSave (values) {
    const added = { collection: 'debts', id, data: newDebtData(values, today) }
    if (!renewed?.balance) return goBackSaying(t`Debt added.`, save([added]))
    const move = { id: newId(), amount: renewed.balance, paidOn: today, paidBy: id }
    showUndoBar(t`Loan renewed.`, save([added, ...paymentChanges(renewed, move, now())]))
    goTo('Debts')
  }

  const form = useForm({ fields, initial, check: values => findDebtProblems(values, today), onSave })
  const previewed = useAfterPaint(form.values, initial)
  return (
    <RecordForm
      title={renewed ? t`Renew this loan` : t`Add a debt`}
      form={form}
      intro={renewed && <RenewalNotice debt={renewed} />}
    >
      <DebtPreview values={previewed} today={today} />
    </RecordForm>
  )
}

function DebtEditor ({ debt }) {
  const { save, now } = useDebtActions()
  const { today } = debt
  const [{ opened, fields }] = useState(() => {
    const opened = debtValues(debt)
    return { opened, fields: debtFields({ today, debt, opened }) }
  })
  const form = useForm({
    fields,
    initial: opened,
    check: values => findDebtProblems(values, today),
    onSave: values =>
      goBackSaying(t`Changes saved.`, save(debtEditChanges(debt, values, { opened, statementId: newId(), now: now() })))
  })
  return <RecordForm title={t`Edit debt`} form={form} />
}

const EditDebt = withDebt(DebtEditor)
const RenewDebt = withDebt(NewDebt)

export default function DebtForm ({ route }) {
  const { debtId, renews } = route.params ?? {}
  if (debtId) return <EditDebt route={route} />
  return renews ? <RenewDebt route={{ params: { debtId: renews } }} /> : <NewDebt />
}
