import { instalmentCount } from '../../../shared/debts/instalments.js'
import { Column, ProgressBar, Row, Txt } from '../Common/index.js'

export function DebtProgress ({ debt }) {
  const instalments = instalmentCount(debt)
  return (
    <Column gap='xs'>
      <ProgressBar percent={debt.progress} label={`${debt.lenderName} paid off`} tone={debt.balance === 0 ? 'good' : 'inFill'} />
      <Row spread wrap>
        <Txt variant='caption' tone='muted'>{`${debt.progress}% paid off`}</Txt>
        {instalments && <Txt variant='caption' tone='muted'>{`${instalments.paid} of ${instalments.total} paid`}</Txt>}
      </Row>
    </Column>
  )
}
