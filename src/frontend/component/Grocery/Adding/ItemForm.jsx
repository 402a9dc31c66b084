import { useState } from 'react'
import { oversizeProblem } from '../../../../shared/grocery/pricing.js'
import { groceryLineSchema } from '../../../../shared/grocery/records.js'
import { ONE, isDaily } from '../../../../shared/grocery/units.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useLineContext } from '../../../hooks/useGroceryHistory.js'
import { useGroceryItem, useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { newId } from '../../../platform/ids'
import { RecordForm, goBackSaying, useForm } from '../../Common/index.js'
import { ListDeadEnd, FinishedTrip } from '../Parts/ListDeadEnd.jsx'
import { itemFields } from './itemFields.js'

const NEW_ITEM = { isNew: true, category: 'food', quantity: ONE }
const EDIT_FIELDS = itemFields()

const toLine = ({ name, category, quantity, unit, price, priceFor, store }) =>
  ({ name, category, quantity, unit, price, priceFor: price === undefined ? undefined : priceFor, store })

function LineForm ({ title, fields, item, save }) {
  const form = useForm({
    fields,
    initial: { ...item, priceFor: item.priceFor ?? 'unit' },
    schema: groceryLineSchema,
    toData: toLine,
    check: line => ({ price: oversizeProblem({ ...item, ...line }) }),
    onSave (line) {
      const { undo } = save(line)
      goBackSaying(`Saved ${line.name}.`, undo)
    }
  })
  return <RecordForm title={title} form={form} />
}

function NewItem ({ period, actions }) {
  const { memory } = useLineContext(period)
  const [fields] = useState(() => itemFields(memory))
  const [id] = useState(newId)
  return <LineForm title='New item' fields={fields} item={NEW_ITEM} save={line => actions.create(id, line)} />
}

export default function ItemForm ({ route: { params: { itemId, planId } = {} } }) {
  const item = useGroceryItem(itemId)
  const plan = useGroceryPlan(item?.planId ?? planId)
  const actions = useGroceryActions(plan.period)

  if (itemId && !item) return <ListDeadEnd screenTitle='Edit item' title='This item is gone' message='It was deleted, perhaps on another phone.' />
  if (plan.finished && !(item && isDaily(item))) return <FinishedTrip screenTitle='Edit item' plan={plan} />
  if (!item) return <NewItem period={plan.period} actions={actions} />
  return <LineForm title='Edit item' fields={EDIT_FIELDS} item={item} save={line => actions.edit(item, line)} />
}
