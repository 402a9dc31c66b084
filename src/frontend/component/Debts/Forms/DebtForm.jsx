import { useState } from 'react'
import { debtEditChanges, debtFormSchema, debtValues, findDebtProblems, newDebtData, newDebtValues } from '../../../../shared/debts/debtForm.js'
import { findProblems } from '../../../../shared/records/fields.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useProfile } from '../../../hooks/useProfile.js'
import { useToday } from '../../../hooks/useToday.js'
import { newId } from '../../../platform/ids'
import { RecordForm, goBackSaying, useForm } from '../../Common/index.js'
import { TrueCost } from '../TrueCost.jsx'
import { withDebt } from '../withDebt.jsx'
import { debtFields } from './debtFields.js'

function CostPreview ({ values, today }) {
  const isWhole = values.amountReceived > 0 && !findProblems(debtFormSchema, { ...values, lenderName: 'Any' })
  return isWhole && <TrueCost record={newDebtData(values, today)} />
}

function DebtEditor ({ debt }) {
  const today = useToday()
  const { periodKind } = useProfile()
  const { save, now } = useDebtActions()
  const [{ id, fields, initial }] = useState(() => ({
    id: newId(),
    fields: debtFields(debt),
    initial: debt ? debtValues(debt) : newDebtValues(today, periodKind)
  }))

  function onSave (values) {
    const changes = debt
      ? debtEditChanges(debt, values, { shownBalance: initial.balance, statementId: id, now: now() })
      : [{ collection: 'debts', id, data: newDebtData(values, today) }]
    goBackSaying(debt ? 'Changes saved.' : 'Debt added.', save(changes))
  }

  const form = useForm({ fields, initial, schema: debtFormSchema, check: values => findDebtProblems(values, today), onSave })
  return (
    <RecordForm title={debt ? 'Edit debt' : 'Add a debt'} form={form}>
      <CostPreview values={form.values} today={today} />
    </RecordForm>
  )
}

const EditDebt = withDebt(DebtEditor)

export default function DebtForm ({ route }) {
  return route.params?.debtId ? <EditDebt route={route} /> : <DebtEditor />
}
