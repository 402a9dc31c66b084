import { msg, t } from '@lingui/core/macro'
import { mdiHandshakeOutline } from '@mdi/js'
import { formatMoney } from '../../../../shared/money.js'
import { setMustKeepUp, setShare } from '../../../../shared/payday/planChanges.js'
import { typedAmountSchema } from '../../../../shared/payday/records.js'
import { useChangePlan } from '../../../hooks/usePaydayPlan.js'
import { Button, FormFields, SaveBar, Sheet, useForm } from '../../Common/index.js'

const FIELDS = [
  { name: 'amount', kind: 'money', label: msg`Pay before payday`, hint: msg`Type 0 to let it wait.` },
  {
    name: 'mustKeepUp',
    kind: 'switch',
    label: msg`Must keep up`,
    hint: msg`You could lose something over it, or a cheque or a guarantor backs it. It is paid first.`
  }
]

/** Changes one row of the plan. */
export function ShareSheet ({ row: { debt, need, share }, plan, open, onClose }) {
  const change = useChangePlan()
  const needed = formatMoney(need)

  function save (answers, values, changed) {
    const first = 'mustKeepUp' in changed ? setMustKeepUp(plan, debt.id, answers.mustKeepUp) : []
    change([...first, ...('amount' in changed ? setShare(plan, debt.id, answers.amount) : [])])
    onClose()
  }
  const form = useForm({
    fields: FIELDS,
    initial: { amount: share, mustKeepUp: Boolean(debt.mustKeepUp) },
    schema: typedAmountSchema,
    check: ({ amount }) => (amount > need ? { amount: t`It needs only ${needed} before payday. To pay more, record a payment on the debt.` } : null),
    onSave: save
  })
  return (
    <Sheet title={debt.lenderName} onClose={onClose} footer={<SaveBar form={form} />}>
      <FormFields form={form} />
      <Button
        kind='secondary'
        icon={mdiHandshakeOutline}
        disabled={form.edited}
        onPress={() => open({ sheet: 'promise', debtId: debt.id })}
      >
        {t`Note a promise to pay`}
      </Button>
    </Sheet>
  )
}
