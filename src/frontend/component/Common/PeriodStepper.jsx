import { msg } from '@lingui/core/macro'
import { formatPeriod, nextPeriod, periodHolds, periodOf, previousPeriod } from '../../../shared/periods.js'
import { useToday } from '../../hooks/useToday.js'
import { icons } from '../../theme/icons.js'
import { IconButton } from './Button.jsx'
import { Column, Row } from './Layout.jsx'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

const WORDS = {
  week: { earlier: msg`Earlier week`, later: msg`Later week`, present: msg`This week`, back: msg`Back to this week` },
  cutoff: { earlier: msg`Earlier cutoff`, later: msg`Later cutoff`, present: msg`This cutoff`, back: msg`Back to this cutoff` },
  month: { earlier: msg`Earlier month`, later: msg`Later month`, present: msg`This month`, back: msg`Back to this month` }
}

/** Steps to an earlier or later period. Away from the present one, a tap on the dates comes back. */
export function PeriodStepper ({ period, onChange }) {
  const today = useToday()
  const isCurrent = periodHolds(period, today)
  const words = WORDS[period.kind]
  const Middle = isCurrent ? Column : Touch
  const comeBack = !isCurrent && { onPress: () => onChange(periodOf(period.cycles, today)) }
  return (
    <Row gap='none'>
      <IconButton icon={icons.previous} label={words.earlier} onPress={() => onChange(previousPeriod(period))} />
      <Middle style={{ flex: 1, gap: 0 }} {...comeBack}>
        <Txt variant='heading' tone='primary' centered>{formatPeriod(period)}</Txt>
        <Txt variant='caption' tone={isCurrent ? 'muted' : 'in'} centered>{isCurrent ? words.present : words.back}</Txt>
      </Middle>
      <IconButton icon={icons.next} label={words.later} onPress={() => onChange(nextPeriod(period))} />
    </Row>
  )
}
