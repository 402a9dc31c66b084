import { msg, t } from '@lingui/core/macro'
import { useState } from 'react'
import { budgetLineSchema } from '../../../shared/budget/records.js'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { answersFromCycle, cycleFrom, findPayProblems } from '../../../shared/profile/payCycleForm.js'
import { shape } from '../../../shared/records/fields.js'
import { usePayCycle } from '../../hooks/usePayCycle.js'
import { describeRepeat } from '../Budget/lineWords.js'
import { Notice, RecordForm, goBackSaying, useForm } from '../Common/index.js'
import { PAY_CYCLE_FIELDS } from './payCycleFields.js'

const startField = ({ startDaysOf }) => ({
  name: 'startsOn',
  kind: 'choice',
  label: msg`When do these paydays start?`,
  hint: msg`Your budget and lists before that day stay as they are. If an old payday will not come, delete that pay in Budget.`,
  options: answers => Object.entries(startDaysOf(cycleFrom(answers))).map(([value, day]) => ({ value, label: formatShortDay(day) })),
  when: answers => !findPayProblems(answers)
})

function Paydays ({ payCycle, onChosen }) {
  const { payCycles, hasPast, startDaysOf } = payCycle
  const [fields] = useState(() => (hasPast ? [...PAY_CYCLE_FIELDS, startField(payCycle)] : PAY_CYCLE_FIELDS))
  const startOf = answers => startDaysOf(cycleFrom(answers))[answers.startsOn]
  const form = useForm({
    fields,
    initial: { ...answersFromCycle(payCycles.at(-1)), startsOn: 'next' },
    check: answers => findPayProblems(answers) ?? (startOf(answers) ? null : { startsOn: msg`Choose a date.` }),
    onSave: answers => onChosen({ ...cycleFrom(answers), ...(hasPast && { from: startOf(answers) }) })
  })
  return <RecordForm title={t`Pay frequency`} form={form} />
}

function amountField ({ before, after }, index) {
  const name = before.label
  const was = formatMoney(before.amount)
  const [formerly, now] = [before, after].map(describeRepeat)
  return { name: `amount${index}`, kind: 'money', label: t`${name}: ${now}`, hint: t`It was ${was} each time. ${formerly}.` }
}

function Amounts ({ cycle, lines, onConfirmed }) {
  const [fields] = useState(() => lines.map(amountField))
  const byField = valueOf => Object.fromEntries(fields.map(({ name }, index) => [name, valueOf(lines[index])]))
  const form = useForm({
    fields,
    initial: byField(({ after }) => after.amount),
    schema: shape(byField(() => budgetLineSchema.fields.amount)),
    onSave: amounts => onConfirmed(Object.fromEntries(lines.map(({ lineId }, index) => [lineId, amounts[fields[index].name]])))
  })
  const day = formatShortDay(cycle.from)
  const intro = (
    <Notice>{t`From ${day}, these lines follow your new paydays. The amounts are our guess, so check each one.`}</Notice>
  )
  return <RecordForm title={t`Check the amounts`} form={form} intro={intro} />
}

/** Asks for the new paydays, then for the amount of each line that has to change with them. */
export default function PayCycleForm () {
  const payCycle = usePayCycle()
  const [toConfirm, setToConfirm] = useState(null)
  const save = (cycle, amounts) => goBackSaying(t`Pay frequency saved.`, payCycle.change(cycle, amounts).undo)

  function choose (cycle) {
    const lines = payCycle.linesToConfirm(cycle)
    if (lines.length > 0) setToConfirm({ cycle, lines })
    else save(cycle)
  }

  if (toConfirm) return <Amounts {...toConfirm} onConfirmed={amounts => save(toConfirm.cycle, amounts)} />
  return <Paydays payCycle={payCycle} onChosen={choose} />
}
