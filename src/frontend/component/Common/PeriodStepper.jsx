import { formatPeriod, nextPeriod, periodHolds, periodOf, previousPeriod } from '../../../shared/periods.js'
import { useToday } from '../../hooks/useToday.js'
import { icons } from '../../theme/icons.js'
import { IconButton } from './Button.jsx'
import { Column, Row } from './Layout.jsx'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

/** Steps to an earlier or later period. Away from the present one, a tap on the dates comes back. */
export function PeriodStepper ({ period, onChange }) {
  const today = useToday()
  const isCurrent = periodHolds(period, today)
  const Middle = isCurrent ? Column : Touch
  const comeBack = !isCurrent && { onPress: () => onChange(periodOf(period.cycles, today)) }
  return (
    <Row gap='none'>
      <IconButton icon={icons.previous} label={`Earlier ${period.kind}`} onPress={() => onChange(previousPeriod(period))} />
      <Middle style={{ flex: 1, gap: 0 }} {...comeBack}>
        <Txt variant='heading' tone='primary' centered>{formatPeriod(period)}</Txt>
        <Txt variant='caption' tone={isCurrent ? 'muted' : 'in'} centered>{isCurrent ? 'This' : 'Back to this'} {period.kind}</Txt>
      </Middle>
      <IconButton icon={icons.next} label={`Later ${period.kind}`} onPress={() => onChange(nextPeriod(period))} />
    </Row>
  )
}
