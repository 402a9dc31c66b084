import { plural, t } from '@lingui/core/macro'
import { mdiBasketOutline } from '@mdi/js'
import { useMemo, useState } from 'react'
import { groceryTripSchema } from '../../../../shared/grocery/records.js'
import { openTripOf, tripDayProblem, tripTotalOf } from '../../../../shared/grocery/trips.js'
import { formatMoney } from '../../../../shared/money.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryList, useStayPrivate } from '../../../hooks/useGroceryList.js'
import { currentDay } from '../../../hooks/useToday.js'
import { icons } from '../../../theme/icons.js'
import { Band, Button, ConfirmDialog, RecordForm, Txt, goBack, goTo, showUndoBar, useForm } from '../../Common/index.js'
import { OthersTrip } from '../../Household/OthersTrip.jsx'
import { paidWithProblem } from '../fields.js'
import { ListDeadEnd } from '../Parts/ListDeadEnd.jsx'
import { asksWhatItCovered, coveredItems, tripFields } from './tripFields.js'
import { TabDiffers, TickedSinceReceipt } from './TripNotices.jsx'

const TRIP_FIELDS = ['receiptTotal', 'store', 'day']
const SCHEMA = groceryTripSchema.pick(TRIP_FIELDS)

function TripTotal ({ trip: { items }, receiptTotal, waitingCount }) {
  const count = items.length
  const ticked = plural(count, { 1: '# item ticked', other: '# items ticked' })
  const facts = [receiptTotal !== undefined && count > 0 && { label: ticked, value: formatMoney(tripTotalOf({ items })) }]
  return (
    <Band label={t`Spent on this trip`} figure={formatMoney(tripTotalOf({ receiptTotal, items }))} facts={facts}>
      {count > 0 && <Txt variant='small' tone='muted' numberOfLines={2}>{items.map(item => item.name).join(', ')}</Txt>}
      {waitingCount > 0 && (
        <Txt variant='small' tone='muted'>
          {plural(waitingCount, {
            1: '# item stays on the list for the next trip.',
            other: '# items stay on the list for the next trip.'
          })}
        </Txt>
      )}
    </Band>
  )
}

function DeleteTrip ({ trip, onDelete }) {
  const [asking, setAsking] = useState(false)
  const amount = formatMoney(trip.spent)
  const message = trip.tab
    ? t`Its ${amount} comes off the debt. Items that came from your list go back on it.`
    : t`Its ${amount} no longer counts as spent. Items that came from your list go back on it.`
  return (
    <>
      <Button kind='danger' icon={icons.delete} onPress={() => setAsking(true)}>{t`Delete this trip`}</Button>
      {asking && (
        <ConfirmDialog
          danger
          title={t`Delete this trip?`}
          message={message}
          confirmLabel={t`Delete`}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

function Form ({ list: { id: planId, period, waiting }, trip }) {
  const actions = useGroceryActions(period)
  const debts = useDebts()
  // Read once, so that the form keeps its words while it slides away.
  const [opened] = useState(() =>
    ({ wasFinished: Boolean(trip.finishedAt), tickedIds: new Set(trip.items.map(item => item.id)) }))
  const fields = useMemo(() => tripFields({ trip, waiting, debts }), [trip, waiting, debts])

  function check (values) {
    const isEmpty = trip.items.length === 0 && values.receiptTotal === undefined
    const putsNothingOnTab = values.debtId && !trip.tab && tripTotalOf({ ...trip, ...values }) === 0
    return {
      receiptTotal: (isEmpty || putsNothingOnTab) && t`Enter what this trip cost.`,
      covers: asksWhatItCovered(trip, waiting, values) && !values.covers && t`Choose one, so that nothing counts twice.`,
      debtId: paidWithProblem(values.debtId, debts),
      day: values.day !== trip.day && tripDayProblem(values.day, currentDay())
    }
  }

  function leave (message, { undo }) {
    form.release()
    if (opened.wasFinished) goBack()
    else goTo('Grocery', { planId })
    showUndoBar(message, undo)
  }

  const form = useForm({
    fields,
    initial: { receiptTotal: trip.receiptTotal, store: trip.store, day: trip.day, debtId: trip.tab?.debtId },
    schema: SCHEMA,
    check,
    onSave (values, _, edits) {
      const changed = Object.fromEntries(Object.entries(edits).filter(([name]) => TRIP_FIELDS.includes(name)))
      const debtId = 'debtId' in edits ? values.debtId : trip.tab?.debtId
      const saved = actions.saveTrip(trip.id, {
        changed,
        debt: debts.find(({ id }) => id === debtId),
        covered: coveredItems(waiting, values)
      })
      const amount = formatMoney(tripTotalOf({ ...trip, ...changed }))
      leave(opened.wasFinished ? t`Trip saved: ${amount}.` : t`Trip finished: ${amount}.`, saved)
    }
  })

  const waitingCount = opened.wasFinished ? 0 : waiting.length - coveredItems(waiting, form.values).length
  const intro = (
    <>
      <TripTotal trip={trip} receiptTotal={form.values.receiptTotal} waitingCount={waitingCount} />
      <TabDiffers trip={trip} actions={actions} />
      <TickedSinceReceipt trip={trip} tickedIds={opened.tickedIds} form={form} />
    </>
  )
  const words = opened.wasFinished
    ? { title: t`Trip`, saveLabel: t`Save` }
    : { title: t`Finish the trip`, saveLabel: t`Finish` }

  return (
    <RecordForm {...words} form={form} intro={intro}>
      <Button
        kind='secondary'
        icon={mdiBasketOutline}
        onPress={() => goTo('GroceryShop', { planId, tripId: trip.id, fromTrip: true })}
      >
        {t`Change its items`}
      </Button>
      <DeleteTrip trip={trip} onDelete={() => leave(t`Trip deleted.`, actions.deleteTrip(trip.id))} />
    </RecordForm>
  )
}

/** Finishes a trip, or corrects a finished one. With no `tripId` it is today's open trip. */
export default function TripForm ({ route }) {
  useStayPrivate()
  const list = useGroceryList(route.params)
  const [tripId] = useState(() => route.params?.tripId ?? openTripOf(list, currentDay())?.id)
  const trip = list.trips.find(({ id }) => id === tripId)
  if (trip?.otherMember) return <OthersTrip trip={trip} />
  if (trip) return <Form list={list} trip={trip} />
  return (
    <ListDeadEnd
      screenTitle={t`Trip`}
      planId={list.id}
      title={t`There is no trip here`}
      message={t`To start one, tap Shop on your list.`}
    />
  )
}
