import { useMemo, useState } from 'react'
import { tripDate } from '../../../../shared/grocery/plans.js'
import { isPriced } from '../../../../shared/grocery/pricing.js'
import { groceryPlanSchema } from '../../../../shared/grocery/records.js'
import { isLeftBehind, tripTotal } from '../../../../shared/grocery/totals.js'
import { tabsAndCards } from '../../../../shared/grocery/tripChanges.js'
import { isDaily } from '../../../../shared/grocery/units.js'
import { formatMoney } from '../../../../shared/money.js'
import { countOf } from '../../../../shared/text.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { currentDay } from '../../../hooks/useToday.js'
import { Hero, RecordForm, goTo, showUndoBar, useForm } from '../../Common/index.js'
import { FinishedTrip } from '../Parts/ListDeadEnd.jsx'
import { finishFields } from './finishFields.js'

const SCHEMA = groceryPlanSchema.pick(['receiptTotal', 'shoppingDate'])

function FinishForm ({ plan }) {
  const { items, receiptTotal, debtId } = plan
  const actions = useGroceryActions(plan.period)
  const debts = useDebts()
  const bought = useMemo(() => items.filter(item => item.bought && !isDaily(item)), [items])
  const fields = useMemo(() => finishFields({
    debts: tabsAndCards(debts),
    leftCount: items.filter(isLeftBehind).length,
    unpricedCount: bought.filter(item => !isPriced(item)).length
  }), [debts, items, bought])

  const totalOf = trip => tripTotal(items, trip.receiptTotal)
  const debtOf = trip => debts.find(({ id }) => id === trip.debtId)

  function check (trip) {
    if (trip.debtId && !debtOf(trip)) return { debtId: 'That debt was deleted. Choose again.' }
    if (trip.debtId && totalOf(trip) === 0) return { receiptTotal: 'Enter the total that goes on the tab or card.' }
  }

  const form = useForm({
    fields,
    initial: { receiptTotal, carryOver: true, debtId, shoppingDate: tripDate(plan, currentDay()) },
    schema: SCHEMA,
    check,
    onSave (trip) {
      const { undo } = actions.finish({ ...trip, debt: debtOf(trip) })
      goTo('Grocery', { planId: plan.id })
      showUndoBar(`Trip finished: ${formatMoney(totalOf(trip))}.`, undo)
    }
  })

  const source = form.values.receiptTotal === undefined
    ? `${countOf(bought.length, 'item')} bought.`
    : `From your receipt. The items came to ${formatMoney(tripTotal(items))}.`
  const caption = items.some(isDaily) ? `${source} Baon is apart from this, and stays in your budget.` : source
  const intro = <Hero label='Spent on this trip' figure={formatMoney(totalOf(form.values))} caption={caption} />
  return <RecordForm title='Finish the trip' saveLabel='Finish' form={form} intro={intro} />
}

export default function FinishTrip ({ route }) {
  const plan = useGroceryPlan(route.params?.planId)
  // Read once, so that the form is not swapped for this message while it slides away.
  const [wasFinished] = useState(plan.finished)
  return wasFinished ? <FinishedTrip screenTitle='Finish the trip' plan={plan} /> : <FinishForm plan={plan} />
}
