import { groceryPlanSchema } from '../../../../shared/grocery/records.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { FormFields, SaveBar, Sheet, useForm } from '../../Common/index.js'
import { shoppingDateField } from '../fields.js'

const FIELDS = [
  { name: 'limit', kind: 'money', label: 'Limit (optional)', hint: 'The most you want to spend on this list.', autoFocus: true },
  shoppingDateField
]
const SCHEMA = groceryPlanSchema.pick(['limit', 'shoppingDate'])

export function LimitSheet ({ plan: { period, limit, shoppingDate }, onClose }) {
  const actions = useGroceryActions(period)
  const form = useForm({
    fields: FIELDS,
    initial: { limit, shoppingDate },
    schema: SCHEMA,
    onSave (data) {
      actions.editPlan(data.shoppingDate === shoppingDate ? data : { ...data, dateChosen: true })
      onClose()
    }
  })
  return <Sheet title='Limit and date' footer={<SaveBar form={form} />} onClose={onClose}><FormFields form={form} /></Sheet>
}
