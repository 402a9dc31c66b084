import { FACTOR_POINTS } from '../../../shared/habits/estimateHabits.js'
import { countOf } from '../../../shared/text.js'
import { useHabits } from '../../hooks/useHabits.js'
import { Card, Column, Fact, Hero, Notice, ProgressBar, Screen, Txt } from '../Common/index.js'

const BANNER = <Notice title='Personal planning estimate — not an official credit score.' />

function Factor ({ name, points, hasData, reason }) {
  return (
    <Card>
      <Fact strong label={name} value={hasData ? `${points} of ${FACTOR_POINTS}` : 'not enough data'} tone={hasData ? 'text' : 'muted'} />
      <ProgressBar label={name} percent={points * 100 / FACTOR_POINTS} />
      <Txt variant='small' tone='muted'>{reason}</Txt>
    </Card>
  )
}

function captionFor (total, factors) {
  if (total === null) return 'Add a debt or your income to begin.'
  const missing = factors.filter(({ hasData }) => !hasData).length
  return missing > 0 ? `It counts 0 for ${countOf(missing, 'habit')} with not enough data.` : 'From your own records. No lender sees it.'
}

export default function Habits () {
  const { total, factors } = useHabits()
  return (
    <Screen title='Habit estimate' footer={BANNER}>
      <Hero label='Your estimate' figure={total === null ? 'No total yet' : `${total} of 100`} caption={captionFor(total, factors)} />
      <Column>{factors.map(factor => <Factor key={factor.name} {...factor} />)}</Column>
    </Screen>
  )
}
