import { useState } from 'react'
import { answersFrom, termsFrom, usualTiming } from '../../../shared/budget/lineTerms.js'
import { LINE_CATEGORIES, budgetLineSchema } from '../../../shared/budget/records.js'
import { formatShortDay, isDay } from '../../../shared/calendar.js'
import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { useFound } from '../../hooks/useFound.js'
import { useProfile } from '../../hooks/useProfile.js'
import { currentDay } from '../../hooks/useToday.js'
import { newId } from '../../platform/ids'
import { DeadEnd, Notice, RecordForm, goBackSaying, useForm } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { ONE_OCCURRENCE_FIELDS, lineFields } from './lineFields.js'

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
    onSave: terms => goBackSaying(`${terms.label} added for ${formatShortDay(terms.date)}.`, lines.add(id, terms).undo)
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
    onSave: terms => goBackSaying(`${terms.label} saved.`, lines.changeOnward(occurrence, terms).undo)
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
    onSave: fields => goBackSaying(`${fields.label} saved.`, lines.changeOnce(occurrence, fields).undo)
  })
  return <RecordForm title='Edit line' form={form} intro={<Notice>This changes {formatShortDay(occurrence.date)} only.</Notice>} />
}

/** Params are `{ category, day? }` for a new line, or `{ lineId, on, scope }` with a scope of 'once' or 'onward'. */
export default function BudgetLineForm ({ route }) {
  const { category, day, lineId, on, scope } = route.params ?? {}
  const lines = useBudgetLineActions()
  const occurrence = useFound(() => (isDay(on) ? lines.find(lineId, on) : undefined))

  if (!lineId) return <NewLineForm category={LINE_CATEGORIES.includes(category) ? category : 'household'} day={isDay(day) ? day : currentDay()} />
  if (occurrence) return scope === 'once' ? <OneOccurrenceForm occurrence={occurrence} /> : <OnwardForm occurrence={occurrence} />
  return <DeadEnd screenTitle='Edit line' icon={MODULES.Budget.icon} title='This line is no longer in your budget.' />
}
