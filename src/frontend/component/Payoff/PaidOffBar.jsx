import { t } from '@lingui/core/macro'
import { overallProgress, totalOwed } from '../../../shared/debts/debt.js'
import { formatMoney } from '../../../shared/money.js'
import { Column, ProgressBar, Row, Txt } from '../Common/index.js'

/** How much of all that was borrowed is gone. */
export function PaidOffBar ({ debts }) {
  const percent = overallProgress(debts)
  const owed = formatMoney(totalOwed(debts))
  return (
    <Column gap='xs'>
      <ProgressBar percent={percent} label={t`Share of all debts paid off`} />
      <Row spread wrap>
        <Txt variant='label'>{t`${percent}% paid off`}</Txt>
        <Txt variant='small' tone='muted'>{t`${owed} to go`}</Txt>
      </Row>
    </Column>
  )
}
