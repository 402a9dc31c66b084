import { msg, t } from '@lingui/core/macro'
import { setCash } from '../../../../shared/payday/planChanges.js'
import { typedAmountSchema } from '../../../../shared/payday/records.js'
import { useChangePlan } from '../../../hooks/usePaydayPlan.js'
import { Button, FormFields, SaveBar, Sheet, Txt, useForm } from '../../Common/index.js'

const FIELDS = [{
  name: 'amount',
  kind: 'money',
  label: msg`Cash for lenders`,
  hint: msg`What you have now, less what food, home and fares need until payday.`,
  autoFocus: true
}]

export function CashSheet ({ plan, onClose }) {
  const change = useChangePlan()
  function save (cash) {
    change(setCash(plan, cash))
    onClose()
  }
  const form = useForm({
    fields: FIELDS,
    initial: plan.isCashKnown ? { amount: plan.cash } : {},
    schema: typedAmountSchema,
    onSave: ({ amount }) => save(amount)
  })
  return (
    <Sheet title={t`My cash`} onClose={onClose} footer={<SaveBar form={form} />}>
      <FormFields form={form} />
      {plan.isCashTyped
        ? <Button kind='quiet' onPress={() => save(undefined)}>{t`Use my budget’s figure`}</Button>
        : <Txt variant='small' tone='muted'>{t`Until you type a figure, Ahon takes your income, less savings, expenses and what you have paid lenders.`}</Txt>}
    </Sheet>
  )
}
