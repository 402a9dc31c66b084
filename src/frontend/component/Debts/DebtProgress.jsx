import { instalmentCount } from '../../../shared/debts/instalments.js'
import { Column, ProgressBar, Row, Txt } from '../Common/index.js'

export function DebtProgress ({ debt, aside }) {
  const instalments = instalmentCount(debt)
  const words = instalments ? `${debt.progress}% · ${instalments.paid} of ${instalments.total} paid` : `${debt.progress}% paid off`
  return (
    <Column gap='xs'>
      <ProgressBar percent={debt.progress} label={`${debt.lenderName} paid off`} tone={debt.balance === 0 ? 'good' : 'inFill'} />
      <Row spread wrap style={{ rowGap: 0 }}>
        <Txt variant='caption' tone='muted'>{words}</Txt>
        {aside ? <Txt variant='caption' tone='muted'>{aside}</Txt> : null}
      </Row>
    </Column>
  )
}
