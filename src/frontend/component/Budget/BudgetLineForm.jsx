import { useState } from 'react'
import { answersFrom, termsFrom, usualTiming } from '../../../shared/budget/lineTerms.js'
import { LINE_CATEGORIES, budgetLineSchema } from '../../../shared/budget/records.js'
import { formatShortDay, isDay } from '../../../shared/calendar.js'
import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { useProfile } from '../../hooks/useProfile.js'
import { currentDay } from '../../hooks/useToday.js'
import { newId } from '../../platform/ids'
import { Button, EmptyState, Notice, RecordForm, Screen, goBack, showUndoBar, useForm } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { ONE_OCCURRENCE_FIELDS, lineFields } from './lineFields.js'

function leaveSaying (message, { undo }) {
  showUndoBar(message, undo)
  goBack()
}

function NewLineForm ({ category, day }) {
  const lines = useBudgetLineActions()
  const { periodKind } = useProfile()
  const timingOf = chosen => usualTiming(chosen, day, periodKind)
  const [id] = useState(newId)
  const [fields] = useState(() => lineFields({ timingOf }))
  const form = useForm({
    fields,
    initial: { category, ...timingOf(category) },
    schema: budgetLineSchema,
    toData: answers => termsFrom(answers),
    onSave: terms => leaveSaying(`${terms.label} added for ${formatShortDay(terms.date)}.`, lines.add(id, terms))
  })
  return <RecordForm title='Add a line' form={form} />
}

function OnwardForm ({ occurrence }) {
  const lines = useBudgetLineActions()
  const [fields] = useState(() => lineFields({ edited: occurrence }))
  const form = useForm({
    fields,
    initial: answersFrom(occurrence),
    schema: budgetLineSchema,
    toData: answers => termsFrom(answers, occurrence),
    onSave: terms => leaveSaying(`${terms.label} saved.`, lines.changeOnward(occurrence, terms))
  })
  const intro = occurrence.terms.repeat !== 'once' && <Notice>This changes {formatShortDay(occurrence.on)} and every time after it.</Notice>
  return <RecordForm title='Edit line' form={form} intro={intro} />
}

function OneOccurrenceForm ({ occurrence }) {
  const lines = useBudgetLineActions()
  const form = useForm({
    fields: ONE_OCCURRENCE_FIELDS,
    initial: occurrence,
    schema: budgetLineSchema.pick(ONE_OCCURRENCE_FIELDS.map(({ name }) => name)),
    toData: ({ label, amount, date }) => ({ label, amount, date }),
    onSave: fields => leaveSaying(`${fields.label} saved.`, lines.changeOnce(occurrence, fields))
  })
  return <RecordForm title='Edit line' form={form} intro={<Notice>This changes {formatShortDay(occurrence.date)} only.</Notice>} />
}

/** Params are `{ category, day? }` for a new line, or `{ lineId, on, scope }` with a scope of 'once' or 'onward'. */
export default function BudgetLineForm ({ route }) {
  const { category, day, lineId, on, scope } = route.params ?? {}
  const lines = useBudgetLineActions()
  // Found once, so that a sync while typing does not take the form away.
  const [occurrence] = useState(() => isDay(on) && lines.find(lineId, on))

  if (!lineId) return <NewLineForm category={LINE_CATEGORIES.includes(category) ? category : 'household'} day={isDay(day) ? day : currentDay()} />
  if (occurrence) return scope === 'once' ? <OneOccurrenceForm occurrence={occurrence} /> : <OnwardForm occurrence={occurrence} />
  return (
    <Screen title='Edit line'>
      <EmptyState icon={MODULES.Budget.icon} title='This line is no longer in your budget.'>
        <Button onPress={goBack}>Go back</Button>
      </EmptyState>
    </Screen>
  )
}
