import { msg, t } from '@lingui/core/macro'
import { groceryPlanSchema } from '../../../../shared/grocery/records.js'
import { formatMoney } from '../../../../shared/money.js'
import { formatPeriod } from '../../../../shared/periods.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useListBudget } from '../../../hooks/useGroceryBudget.js'
import { Card, Fact, FormFields, SaveBar, Sheet, Txt, useForm } from '../../Common/index.js'

const FIELDS = [{
  name: 'limit',
  kind: 'money',
  label: msg`Limit (optional)`,
  hint: msg`The most you want to spend on this list.`
}]
const SCHEMA = groceryPlanSchema.pick(['limit'])

function InTheBudget ({ list }) {
  const { period, line, room } = useListBudget(list)
  const dates = formatPeriod(period)
  return (
    <Card>
      <Txt variant='label' tone='primary'>{t`Your budget for ${dates}`}</Txt>
      <Fact label={t`Groceries`} value={formatMoney(line.amount)} />
      {line.onDebt > 0 && <Fact label={t`Also on a tab or card`} value={formatMoney(line.onDebt)} />}
      {room >= 0 && <Fact label={t`Room (money left)`} value={formatMoney(room)} />}
      {room < 0 && <Fact label={t`Shortfall (money short)`} value={formatMoney(-room)} tone='danger' />}
    </Card>
  )
}

export function LimitSheet ({ list, onClose }) {
  const actions = useGroceryActions(list.period)
  const form = useForm({
    fields: FIELDS,
    initial: { limit: list.limit },
    schema: SCHEMA,
    onSave ({ limit }, values, changed) {
      if ('limit' in changed) actions.setLimit(limit)
      onClose()
    }
  })
  return (
    <Sheet title={t`Budget and limit`} footer={<SaveBar form={form} />} onClose={onClose}>
      <InTheBudget list={list} />
      <FormFields form={form} />
    </Sheet>
  )
}
