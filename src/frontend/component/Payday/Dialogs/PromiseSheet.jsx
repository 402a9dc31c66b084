import { msg, t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { centavos, day, shape } from '../../../../shared/records/fields.js'
import { useAffordableNextPayday } from '../../../hooks/usePaydayPlan.js'
import { usePromiseActions } from '../../../hooks/usePromises.js'
import { FormFields, Notice, SaveBar, Sheet, showUndoBar, useForm } from '../../Common/index.js'
import { DebtPromises } from '../DebtPromises.jsx'

const FIELDS = [
  { name: 'amount', kind: 'money', label: msg`Amount promised` },
  { name: 'day', kind: 'date', label: msg`Pay by`, hint: msg`Ahon reminds you the day before and on the day.` }
]
const SCHEMA = shape({ amount: centavos(1).required(), day: day().required() })

/** Notes what the borrower told a lender, starting from what the next payday can give. */
export function PromiseSheet ({ row, plan, onClose }) {
  const promises = usePromiseActions()
  const affordable = useAffordableNextPayday(row, plan)
  const { debt } = row
  const lender = debt.lenderName

  function save (promise) {
    // A promise for before payday is for the plan's own share, and a later one comes on top of it.
    const payingNow = promise.day < plan.payday ? 0 : row.share
    showUndoBar(t`Promise saved.`, promises.add(debt, { ...promise, payingNow }).undo)
    onClose()
  }
  const form = useForm({
    fields: FIELDS,
    initial: { amount: affordable || undefined, day: plan.payday },
    schema: SCHEMA,
    check: promise => (promise.day < debt.today ? { day: t`Choose today or a later day.` } : null),
    onSave: save
  })

  const amount = formatMoney(affordable ?? 0)
  const payday = formatNearDay(plan.payday, debt.today)
  const isTooMuch = row.share < row.need && form.values.day === plan.payday && form.values.amount > affordable
  return (
    <Sheet title={t`Promise to ${lender}`} onClose={onClose} footer={<SaveBar form={form} />}>
      <FormFields form={form} />
      {isTooMuch && (
        <Notice tone='warning'>
          {t`Your budget for ${payday} can give this lender only about ${amount} of what is waiting.`}
        </Notice>
      )}
      <DebtPromises debt={debt} />
    </Sheet>
  )
}
