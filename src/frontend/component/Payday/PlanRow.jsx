import { t } from '@lingui/core/macro'
import { formatNearDay } from '../../../shared/calendar.js'
import { payableNow } from '../../../shared/debts/state.js'
import { formatMoney } from '../../../shared/money.js'
import { promisedPartOf } from '../../../shared/payday/needs.js'
import { paymentOf } from '../../../shared/payday/paydayPlan.js'
import { keepShares } from '../../../shared/payday/planChanges.js'
import { totalPromised } from '../../../shared/payday/promises.js'
import { waitingCostAfter, waitingCostOf } from '../../../shared/payday/waitingCost.js'
import { useChangePlan } from '../../hooks/usePaydayPlan.js'
import { space } from '../../theme/sizes.js'
import { Badge, Button, Card, Column, ListRow, Row, Txt, goTo } from '../Common/index.js'
import { DueBadge } from './DueBadge.jsx'

const CARD = { paddingTop: space.xs }
const ACTIONS = { padding: space.xs, paddingRight: space.sm, paddingBottom: space.sm }
// Also when large text puts it on a line of its own.
const AT_THE_END = { marginLeft: 'auto' }

/** A row's date is that of its first due, so a need of several dues says how much of it comes first. */
function describeFirstPart ({ debt, need }) {
  const dueByToday = payableNow(debt.state)
  const first = dueByToday || debt.nextDue?.left
  if (!(first < need)) return undefined
  const amount = formatMoney(first)
  return dueByToday > 0 ? t`${amount} of it is due now` : t`${amount} of it is due first`
}

function describeWaiting (row, plan) {
  const { debt, need, share } = row
  const { payday } = plan
  const cost = waitingCostOf(debt, payday)
  const day = formatNearDay(payday, debt.today)
  if (cost === undefined) return t`Cost of waiting until ${day}: unknown`
  if (cost === 0) return t`Waiting until ${day} adds no charge`
  const amount = formatMoney(cost)
  if (share === 0 || share === need) return t`Waiting until ${day} adds about ${amount}`

  const costOfRest = waitingCostAfter(paymentOf(row, share, plan), debt, payday)
  const less = formatMoney(costOfRest)
  return costOfRest < cost
    ? t`Waiting until ${day} adds about ${amount}, or ${less} if you pay this part`
    : t`Waiting until ${day} adds about ${amount}, even if you pay this part`
}

function describePromises (promises, today) {
  const { promisedFor } = promises.at(-1)
  const amount = formatMoney(totalPromised(promises))
  const day = formatNearDay(promisedFor, today)
  const isAsMade = promisedFor >= today && promises.every(promise => promise.left === promise.amount)
  return isAsMade ? t`You promised ${amount} by ${day}` : t`${amount} unpaid of your ${day} promise`
}

function PromiseBadge ({ row }) {
  return (
    <Badge tone={row.share < promisedPartOf(row) ? 'warning' : 'in'}>{describePromises(row.promises, row.debt.today)}</Badge>
  )
}

/** One debt of the plan: what it needs, what waiting costs, and its share, ready to record. */
export function PlanRow ({ row, plan, open }) {
  const change = useChangePlan()
  const { debt, need, paid, promises, share } = row
  const lender = debt.lenderName
  const [amount, needed, paidSoFar] = [Math.min(share, debt.balance), need, paid].map(formatMoney)
  const firstPart = describeFirstPart(row)
  const openSheet = sheet => open({ sheet, debtId: debt.id })

  // Once a lender has been paid or told their share, paying another must not change it.
  const holdShares = () => plan.gap > 0 && change(keepShares(plan))

  function pay () {
    holdShares()
    goTo('PaymentForm', { debtId: debt.id, ...paymentOf(row, share, plan) })
  }

  function writeMessage () {
    holdShares()
    openSheet('message')
  }

  return (
    <Card flush style={CARD} testID={`plan-row-${debt.id}`}>
      <ListRow dense title={lender} onPress={() => goTo('DebtDetail', { debtId: debt.id })}>
        <Column gap='xs'>
          <Row wrap gap='xs' style={{ columnGap: space.sm }}>
            <Txt variant='small'>{paid > 0 ? t`Paid ${paidSoFar}, still needs ${needed}` : t`Needs ${needed}`}</Txt>
            <DueBadge day={row.dueOn} today={debt.today} />
            {debt.mustKeepUp && <Badge tone='in'>{t`Must keep up`}</Badge>}
            {promises.length > 0 && <PromiseBadge row={row} />}
          </Row>
          {firstPart && <Txt variant='small' tone='muted'>{firstPart}</Txt>}
          {(plan.gap > 0 || share < need) && <Txt variant='small' tone='muted'>{describeWaiting(row, plan)}</Txt>}
        </Column>
      </ListRow>
      <Row wrap spread gap='none' style={ACTIONS}>
        <Row wrap gap='none' style={{ maxWidth: '100%' }}>
          <Button kind='quiet' label={t`Change the plan for ${lender}`} onPress={() => openSheet('share')}>{t`Change`}</Button>
          {share < need && <Button kind='quiet' label={t`Message ${lender}`} onPress={writeMessage}>{t`Message`}</Button>}
        </Row>
        {share > 0
          ? <Button label={t`Pay ${amount} to ${lender}`} style={AT_THE_END} onPress={pay}>{t`Pay ${amount}`}</Button>
          : <Txt variant='small' tone='muted' style={{ paddingHorizontal: space.sm }}>{paid > 0 ? t`The rest waits` : t`This one waits`}</Txt>}
      </Row>
    </Card>
  )
}
