import { msg, t } from '@lingui/core/macro'
import { memo, useState } from 'react'
import { roadmapAlone } from '../../../shared/roadmap/roadmap.js'
import { savingOver, thirteenthPayDay } from '../../../shared/roadmap/whatIf.js'
import { say } from '../../../shared/words.js'
import { View } from '../../platform/primitives'
import { Card, Notice, Section, Segments, Txt } from '../Common/index.js'
import { ExtraAmountField } from './ExtraAmountField.jsx'
import { useTypedAmount } from './useTypedAmount.js'
import { describeSaving, describeWait, formatMonthOf } from './wording.js'

const WAYS = {
  monthly: { label: msg`Each month`, more: amount => ({ extraMonthly: amount }) },
  once: { label: msg`Once`, more: (amount, today) => ({ lumpSums: [{ amount, day: today }] }) },
  thirteenth: {
    label: msg`13th month`,
    more: (amount, today) => ({ lumpSums: [{ amount, day: thirteenthPayDay(today) }] })
  }
}

const Outcome = memo(function Outcome ({ course, way, amount }) {
  const faster = roadmapAlone(course.debt, WAYS[way].more(amount, course.debt.today))
  if (!faster.freeOn) {
    return (
      <Notice tone='warning' title={t`Not enough yet`}>
        {t`It still has no end within 30 years. Try a larger amount.`}
      </Notice>
    )
  }
  const date = formatMonthOf(faster.freeOn)
  const saving = savingOver(course, faster)
  const gain = saving ? describeSaving(saving) : describeWait(faster)
  if (!gain) {
    return <Notice tone='muted' title={t`Still paid off in ${date}`}>{t`The month and the interest stay the same.`}</Notice>
  }
  return <Notice tone='good' title={t`Paid off in ${date}`}>{gain}</Notice>
})

/** What paying more would save on one debt's `course`. It stores nothing. */
export function WhatIf ({ course }) {
  const [way, setWay] = useState('monthly')
  const extra = useTypedAmount(0, 0)
  const options = Object.entries(WAYS).map(([value, { label }]) => ({ value, label: say(label) }))
  return (
    <Section title={t`What if I pay more?`}>
      <Segments label={t`How often`} options={options} value={way} onChange={setWay} />
      <Card>
        <ExtraAmountField label={t`Pay this much more`} extra={extra} />
        <View aria-live='polite'>
          {extra.settled > 0
            ? <Outcome course={course} way={way} amount={extra.settled} />
            : <Txt variant='small' tone='muted'>{t`Try an amount to see the months and pesos that it saves.`}</Txt>}
        </View>
      </Card>
    </Section>
  )
}
