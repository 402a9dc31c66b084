import { t } from '@lingui/core/macro'
import { useLacksLivingCosts } from '../../hooks/useBudget.js'
import { Button, Notice, goTo } from '../Common/index.js'

/** Asks for rent, food and fares while there is an income and no expense. */
export function LivingCostsNotice () {
  return useLacksLivingCosts() && (
    <Notice
      tone='warning'
      actions={<Button kind='quiet' onPress={() => goTo('LivingCostsForm')}>{t`Add rent, food and fares`}</Button>}
    >
      {t`Your living costs are not counted yet, so this money is not spare.`}
    </Notice>
  )
}
