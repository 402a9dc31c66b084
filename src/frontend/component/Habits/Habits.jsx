import { plural, t } from '@lingui/core/macro'
import { FACTOR_POINTS } from '../../../shared/habits/estimateHabits.js'
import { say } from '../../../shared/words.js'
import { useHabits } from '../../hooks/useHabits.js'
import { Card, Column, Fact, Hero, Notice, ProgressBar, Screen, Term, Txt } from '../Common/index.js'
import { FACTOR_WORDS } from './factorWords.js'

function Factor ({ code, points, facts }) {
  const { name, needs, reason } = FACTOR_WORDS[code]
  return (
    <Card>
      <Fact strong label={name} value={facts ? t`${points} of 20` : t`not enough data`} tone={facts ? 'text' : 'muted'} />
      <ProgressBar label={say(name)} percent={points * 100 / FACTOR_POINTS} />
      <Txt variant='small' tone='muted'>{facts ? reason(facts) : needs}</Txt>
    </Card>
  )
}

function captionFor (total, factors) {
  if (total === null) return t`Add a debt or your budget to begin.`
  const count = factors.filter(({ facts }) => !facts).length
  if (count === 0) return t`From your own records. No lender sees it.`
  return plural(count, {
    1: 'It counts 0 for # habit with not enough data.',
    other: 'It counts 0 for # habits with not enough data.'
  })
}

export default function Habits () {
  const { total, factors } = useHabits()
  const banner = <Notice title={t`Personal planning estimate — not an official credit score.`} />
  return (
    <Screen title={t`Habit estimate`} footer={banner} actions={<Term name='habitEstimate' />}>
      <Hero
        label={t`Your estimate`}
        figure={total === null ? t`No total yet` : t`${total} of 100`}
        caption={captionFor(total, factors)}
      />
      <Column>{factors.map(factor => <Factor key={factor.code} {...factor} />)}</Column>
    </Screen>
  )
}
