import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { hasPayFrom } from '../../../shared/budget/budget.js'
import { answersFrom, termsFrom, usualTiming } from '../../../shared/budget/lineTerms.js'
import { LINE_CATEGORIES, budgetLineSchema } from '../../../shared/budget/records.js'
import { formatShortDay, isDay } from '../../../shared/calendar.js'
import { periodOf } from '../../../shared/periods.js'
import { say } from '../../../shared/words.js'
import { useBudgetBook, useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { useFound } from '../../hooks/useFound.js'
import { useProfile } from '../../hooks/useProfile.js'
import { currentDay } from '../../hooks/useToday.js'
import { newId } from '../../platform/ids'
import { DeadEnd, Notice, RecordForm, goBackSaying, useForm } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { ONE_OCCURRENCE_FIELDS, lineFields } from './lineFields.js'
import { CATEGORY_LABELS } from './lineWords.js'

const namedTerms = (answers, setting) =>
  termsFrom({ ...answers, label: answers.label ?? say(CATEGORY_LABELS[answers.category]) }, setting)

const sayItIsSaved = ({ label: name }, { undo }) => goBackSaying(t`${name} saved.`, undo)

function sayItIsAdded ({ label: name, date }, { undo }) {
  const day = formatShortDay(date)
  goBackSaying(t`${name} added for ${day}.`, undo)
}

function NewLineForm ({ category, day }) {
  const lines = useBudgetLineActions()
  const book = useBudgetBook()
  const { payCycles } = useProfile()
  const [id] = useState(newId)
  const [{ fields, initial }] = useState(() => {
    const hasPay = hasPayFrom(periodOf(payCycles, day).start, book)
    const timingOf = chosen => usualTiming(chosen, day, { payCycles, hasPay })
    return { fields: lineFields({ payCycles }, timingOf), initial: { category, ...timingOf(category) } }
  })
  const form = useForm({
    fields,
    initial,
    schema: budgetLineSchema,
    toData: answers => namedTerms(answers, { payCycles }),
    onSave: terms => sayItIsAdded(terms, lines.add(id, terms))
  })
  return <RecordForm title={t`Add a line`} form={form} />
}

function OnwardForm ({ occurrence }) {
  const lines = useBudgetLineActions()
  const setting = { payCycles: useProfile().payCycles, edited: occurrence }
  const [fields] = useState(() => lineFields(setting))
  const form = useForm({
    fields,
    initial: answersFrom(occurrence),
    schema: budgetLineSchema,
    toData: answers => namedTerms(answers, setting),
    onSave: (terms, values, changed) => sayItIsSaved(terms, lines.changeOnward(occurrence, changed))
  })
  const day = formatShortDay(occurrence.on)
  const intro = occurrence.terms.repeat !== 'once' && (
    <Notice>{t`This changes ${day} and the times after it. A change that you made for a later date stays.`}</Notice>
  )
  return <RecordForm title={t`Edit line`} form={form} intro={intro} />
}

function OneOccurrenceForm ({ occurrence }) {
  const lines = useBudgetLineActions()
  const form = useForm({
    fields: ONE_OCCURRENCE_FIELDS,
    initial: occurrence,
    schema: budgetLineSchema.pick(ONE_OCCURRENCE_FIELDS.map(({ name }) => name)),
    toData: ({ label, amount, date }) => ({ label, amount, date }),
    onSave: (fields, values, changed) => sayItIsSaved(fields, lines.changeOnce(occurrence, changed))
  })
  const day = formatShortDay(occurrence.date)
  return <RecordForm title={t`Edit line`} form={form} intro={<Notice>{t`This changes ${day} only.`}</Notice>} />
}

/** Params are `{ category, day? }` for a new line, or `{ lineId, on, scope }` with a scope of 'once' or 'onward'. */
export default function BudgetLineForm ({ route }) {
  const { category, day, lineId, on, scope } = route.params ?? {}
  const lines = useBudgetLineActions()
  const occurrence = useFound(() => (isDay(on) ? lines.find(lineId, on) : undefined))

  if (!lineId) {
    return (
      <NewLineForm
        category={LINE_CATEGORIES.includes(category) ? category : 'household'}
        day={isDay(day) ? day : currentDay()}
      />
    )
  }
  if (occurrence) {
    return scope === 'once' ? <OneOccurrenceForm occurrence={occurrence} /> : <OnwardForm occurrence={occurrence} />
  }
  return <DeadEnd screenTitle={t`Edit line`} icon={MODULES.Budget.icon} title={t`This line is no longer in your budget.`} />
}
