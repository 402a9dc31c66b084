import { t } from '@lingui/core/macro'
import { instalmentCount } from '../../../shared/debts/instalments.js'
import { Column, ProgressBar, Row, Txt } from '../Common/index.js'

function describeProgress (debt) {
  const { progress } = debt
  const { paid, total } = instalmentCount(debt) ?? {}
  return total && !debt.wasMoved ? t`${progress}% · ${paid} of ${total} paid` : t`${progress}% paid off`
}

export function DebtProgress ({ debt }) {
  const lender = debt.lenderName
  return (
    <Row>
      <Column grow>
        <ProgressBar
          percent={debt.progress}
          label={t`${lender} paid off`}
          tone={debt.progress === 100 ? 'good' : 'inFill'}
        />
      </Column>
      <Txt variant='caption' tone='muted'>{describeProgress(debt)}</Txt>
    </Row>
  )
}
