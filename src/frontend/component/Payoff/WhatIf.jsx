import { useDeferredValue, useMemo, useState } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { MINIMUMS_ONLY, buildRoadmap, monthAfterThirteenthPay, savingOver } from '../../../shared/roadmap/roadmap.js'
import { describeEnd, describeSaving, describeWait } from '../../../shared/roadmap/wording.js'
import { View } from '../../platform/primitives'
import { Card, Notice, Section, Segments, Txt } from '../Common/index.js'
import { ExtraAmountField, useExtraAmount } from './ExtraAmountField.jsx'

const WAYS = {
  monthly: { label: 'Each month', when: 'each month', choice: amount => ({ extraMonthly: amount }) },
  once: { label: 'Once', when: 'just once', choice: amount => ({ lumpSum: { amount, month: 1 } }) },
  thirteenth: {
    label: '13th month',
    when: 'from your 13th-month pay',
    choice: (amount, position) => ({ lumpSum: { amount, month: monthAfterThirteenthPay(position) } })
  }
}
const WAY_OPTIONS = Object.entries(WAYS).map(([value, { label }]) => ({ value, label }))

function Outcome ({ course, way, amount }) {
  const faster = useMemo(() => {
    const { position } = course
    return buildRoadmap([position], { ...MINIMUMS_ONLY, ...WAYS[way].choice(amount, position) })
  }, [course, way, amount])
  const paying = `With ${formatMoney(amount)} more ${WAYS[way].when}`

  if (!faster.freeOn) return <Notice tone='warning' title='Not enough yet'>{paying}, it still has no end within 30 years. Try a larger amount.</Notice>
  const saving = savingOver(course, faster)
  const gain = saving ? describeSaving(saving) : `it ends ${describeWait(course.position.day, faster.freeOn)}`
  if (!gain) return <Notice tone='muted' title={`Still paid off in ${describeEnd(faster)}`}>{paying}, the month and the interest stay the same.</Notice>
  return <Notice tone='good' title={`Paid off in ${describeEnd(faster)}`}>{paying}: {gain}.</Notice>
}

/** What paying more would save on one debt's `course`. It stores nothing. */
export function WhatIf ({ course }) {
  const [way, setWay] = useState('monthly')
  const extra = useExtraAmount()
  const amount = useDeferredValue(extra.amount)
  return (
    <Section title='What if I pay more?'>
      <Segments label='How often' options={WAY_OPTIONS} value={way} onChange={setWay} />
      <Card>
        <ExtraAmountField label='Pay this much more' extra={extra} />
        <View aria-live='polite'>
          {amount > 0
            ? <Outcome course={course} way={way} amount={amount} />
            : <Txt variant='small' tone='muted'>Try an amount to see the months and pesos that it saves.</Txt>}
        </View>
      </Card>
    </Section>
  )
}
