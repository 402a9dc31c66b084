import { t } from '@lingui/core/macro'
import { formatNearDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { paymentOf } from '../../../shared/payday/paydayPlan.js'
import { keepShares } from '../../../shared/payday/planChanges.js'
import { totalPromised } from '../../../shared/payday/promises.js'
import { waitingCostOf } from '../../../shared/payday/waitingCost.js'
import { useChangePlan } from '../../hooks/usePaydayPlan.js'
import { space } from '../../theme/sizes.js'
import { Badge, Button, Card, Column, ListRow, Row, Txt, goTo } from '../Common/index.js'
import { DueBadge } from './DueBadge.jsx'

const ACTIONS = { paddingHorizontal: space.sm, paddingBottom: space.sm }

function describeWaiting (debt, payday) {
  const cost = waitingCostOf(debt, payday)
  const day = formatNearDay(payday, debt.today)
  if (cost === undefined) return t`Cost of waiting until ${day}: unknown`
  const amount = formatMoney(cost)
  return cost === 0 ? t`Waiting until ${day} adds no charge` : t`Waiting until ${day} adds about ${amount}`
}

function PromiseBadge ({ row: { debt, promises, share } }) {
  const promised = totalPromised(promises)
  const amount = formatMoney(promised)
  const day = formatNearDay(promises.at(-1).promisedFor, debt.today)
  return <Badge tone={share < promised ? 'warning' : 'in'}>{t`You promised ${amount} by ${day}`}</Badge>
}

/** One debt of the plan: what it needs, what waiting costs, and its share, ready to record. */
export function PlanRow ({ row, plan, open }) {
  const change = useChangePlan()
  const { debt, need, paid, promises, share } = row
  const lender = debt.lenderName
  const [amount, needed, paidSoFar] = [Math.min(share, debt.balance), need, paid].map(formatMoney)
  const opening = sheet => () => open({ sheet, debtId: debt.id })

  function pay () {
    if (plan.gap > 0) change(keepShares(plan))
    goTo('PaymentForm', { debtId: debt.id, ...paymentOf(row, share, plan) })
  }

  return (
    <Card flush testID={`plan-row-${debt.id}`}>
      <ListRow dense title={lender} onPress={() => goTo('DebtDetail', { debtId: debt.id })}>
        <Column gap='xs'>
          <Row wrap gap='xs' style={{ columnGap: space.sm }}>
            <Txt variant='small'>{paid > 0 ? t`Paid ${paidSoFar}, still needs ${needed}` : t`Needs ${needed}`}</Txt>
            <DueBadge day={row.dueOn} today={debt.today} />
            {debt.mustKeepUp && <Badge tone='in'>{t`Must keep up`}</Badge>}
            {promises.length > 0 && <PromiseBadge row={row} />}
          </Row>
          {(plan.gap > 0 || share < need) && <Txt variant='small' tone='muted'>{describeWaiting(debt, plan.payday)}</Txt>}
        </Column>
      </ListRow>
      <Row wrap spread gap='none' style={ACTIONS}>
        <Row wrap gap='none' style={{ maxWidth: '100%' }}>
          <Button kind='quiet' label={t`Change the plan for ${lender}`} onPress={opening('share')}>{t`Change`}</Button>
          {share < need && <Button kind='quiet' label={t`Message ${lender}`} onPress={opening('message')}>{t`Message`}</Button>}
        </Row>
        {share > 0
          ? <Button label={t`Pay ${amount} to ${lender}`} onPress={pay}>{t`Pay ${amount}`}</Button>
          : <Txt variant='small' tone='muted' style={{ paddingHorizontal: space.sm }}>{paid > 0 ? t`The rest waits` : t`This one waits`}</Txt>}
      </Row>
    </Card>
  )
}
