import { formatMoney } from '../../../shared/money.js'
import { overallProgress } from '../../../shared/roadmap/progress.js'
import { Column, ProgressBar, Row, Txt } from '../Common/index.js'

/** How much of all that was borrowed is gone. */
export function PaidOffBar ({ debts }) {
  const { percent, owed } = overallProgress(debts)
  return (
    <Column gap='xs'>
      <ProgressBar percent={percent} label='Share of all debts paid off' />
      <Row spread wrap>
        <Txt variant='label'>{percent}% paid off</Txt>
        <Txt variant='small' tone='muted'>{formatMoney(owed)} to go</Txt>
      </Row>
    </Column>
  )
}
