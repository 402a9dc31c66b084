import { msg, t } from '@lingui/core/macro'
import { formatShortDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { centavos, shape } from '../../../../shared/records/fields.js'
import { useBudgetLineActions } from '../../../hooks/useBudgetLines.js'
import { FormFields, SaveBar, Sheet, showUndoBar, useForm } from '../../Common/index.js'

const FIELDS = [{
  name: 'amount',
  kind: 'money',
  label: msg`Amount`,
  hint: msg`What you took home. Type 0 for a day with nothing.`,
  autoFocus: true
}]
const SCHEMA = shape({ amount: centavos().required() })

/** Records what one day of a varying income brought. */
export function TakingsSheet ({ takings, onClose }) {
  const lines = useBudgetLineActions()
  const day = formatShortDay(takings.date)

  function save (answers) {
    const amount = formatMoney(answers.amount)
    showUndoBar(t`${amount} recorded for ${day}.`, lines.changeOnce(takings, answers).undo)
    onClose()
  }
  const form = useForm({
    fields: FIELDS,
    initial: takings.assumed ? {} : { amount: takings.amount },
    schema: SCHEMA,
    onSave: save
  })

  return (
    <Sheet title={t`Takings on ${day}`} onClose={onClose} footer={<SaveBar form={form} />}><FormFields form={form} /></Sheet>
  )
}
