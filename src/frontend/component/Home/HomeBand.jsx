import { t } from '@lingui/core/macro'
import { openDebts, totalOwed } from '../../../shared/debts/debt.js'
import { formatMoney } from '../../../shared/money.js'
import { useDebts } from '../../hooks/useDebts.js'
import { usePaydayPlan } from '../../hooks/usePaydayPlan.js'
import { useHasPulledOnce } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { space } from '../../theme/sizes.js'
import { Band, Button, Column, Txt, goTo } from '../Common/index.js'
import { UnknownDebts } from '../Debts/List/UnknownDebts.jsx'
import { PlanFigures } from '../Payday/PlanFigures.jsx'

function PlanInShort () {
  const plan = usePaydayPlan()
  return (
    <Column style={{ paddingVertical: space.xs }}>
      <PlanFigures plan={plan} />
      <Button onPress={() => goTo('PaydayPlan')}>{t`Payday plan`}</Button>
    </Column>
  )
}

/** The total owed, and beside it what this payday needs. */
export function HomeBand () {
  const debts = useDebts()
  const hasPulledOnce = useHasPulledOnce()
  if (debts.length === 0 && !hasPulledOnce) return <UnknownDebts label={t`Total debt`} />

  const open = openDebts(debts).length
  const archivedWithBalance = debts.some(({ status, balance }) => status === 'archived' && balance > 0)
  const facts = open > 0 ? [{ label: t`Debts to go`, value: String(open) }] : []
  return (
    <Band label={t`Total debt`} figure={formatMoney(totalOwed(debts))} facts={facts}>
      {debts.length === 0 && <Button icon={icons.add} onPress={() => goTo('DebtForm')}>{t`Add your first debt`}</Button>}
      {open > 0 && <PlanInShort />}
      {debts.length > 0 && open === 0 && (
        <Txt variant='small'>
          {archivedWithBalance ? t`This leaves out what is still owed on archived debts.` : t`Nothing left to pay.`}
        </Txt>
      )}
    </Band>
  )
}
