import { t } from '@lingui/core/macro'
import { capsPassed } from '../../../shared/debts/caps.js'
import { Button, Notice, goTo } from '../Common/index.js'

/** Information, never a verdict: the caps bind only some lenders, and our figures are estimates. */
export function CapsNotice ({ debt }) {
  if (capsPassed(debt).length === 0) return null
  const read = (
    <Button kind='secondary' onPress={() => goTo('Guide', { guideId: 'small-loan-caps' })}>{t`Read about the caps`}</Button>
  )
  return (
    <Notice title={t`There are caps on what a small loan may cost`} actions={read}>
      {t`By these figures, this loan's cost or late charges are above the SEC's caps. The caps do not cover every lender.`}
    </Notice>
  )
}
