import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { oversizeProblem } from '../../../../shared/grocery/pricing.js'
import { groceryLineSchema } from '../../../../shared/grocery/records.js'
import { ONE } from '../../../../shared/grocery/units.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useLineContext } from '../../../hooks/useGroceryHistory.js'
import { useGroceryItem, useGroceryList, useStayPrivate } from '../../../hooks/useGroceryList.js'
import { newId } from '../../../platform/ids'
import { RecordForm, goBackSaying, useForm } from '../../Common/index.js'
import { ListDeadEnd } from '../Parts/ListDeadEnd.jsx'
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
    onSave (line, values, changed) {
      const { name } = line
      goBackSaying(t`Saved ${name}.`, save(line, changed).undo)
    }
  })
  return <RecordForm title={title} form={form} />
}

function NewItem ({ list, actions }) {
  const { memory } = useLineContext(list)
  const [fields] = useState(() => itemFields(memory))
  const [id] = useState(newId)
  return <LineForm title={t`New item`} fields={fields} item={NEW_ITEM} save={line => actions.create(id, line)} />
}

export default function ItemForm ({ route: { params: { itemId, planId } = {} } }) {
  useStayPrivate()
  const stored = useGroceryItem(itemId)
  const list = useGroceryList({ planId: stored?.planId ?? planId })
  const item = stored ?? list.items.find(({ id }) => id === itemId)
  const actions = useGroceryActions(list.period)

  if (itemId && !item) {
    return (
      <ListDeadEnd
        screenTitle={t`Edit item`}
        title={t`This item is gone`}
        message={t`It was deleted, perhaps on another phone.`}
      />
    )
  }
  if (!item) return <NewItem list={list} actions={actions} />
  return (
    <LineForm title={t`Edit item`} fields={EDIT_FIELDS} item={item} save={(line, changed) => actions.edit(item, changed)} />
  )
}
