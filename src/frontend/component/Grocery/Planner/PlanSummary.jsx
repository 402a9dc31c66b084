import { mdiFormatListChecks } from '@mdi/js'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatShortDay } from '../../../../shared/calendar.js'
import { itemTotals } from '../../../../shared/grocery/totals.js'
import { isDaily } from '../../../../shared/grocery/units.js'
import { formatMoney } from '../../../../shared/money.js'
import { formatPeriod } from '../../../../shared/periods.js'
import { countOf } from '../../../../shared/text.js'
import { usePlanBudget } from '../../../hooks/useGroceryBudget.js'
import { View } from '../../../platform/primitives'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Card, Column, Fact, Hero, Icon, ListRow, ProgressBar, Row, Touch, Txt } from '../../Common/index.js'
import { LimitSheet } from '../Dialogs/LimitSheet.jsx'

const MOST_OTHER_LISTS = 6

// The limit's tap target is taller than its words, and lends the difference back to the list below.
const styles = StyleSheet.create({ alone: { marginVertical: -space.md }, withBar: { marginTop: -space.md } })

function captionOf ({ items, finished, shoppingDate }) {
  if (items.length === 0) return undefined
  const { boughtCount, unpricedCount } = itemTotals(items)
  return [
    boughtCount > 0 ? `${boughtCount} of ${items.length} bought` : countOf(items.length, 'item'),
    unpricedCount > 0 && !finished && `${unpricedCount} with no price`,
    formatShortDay(shoppingDate)
  ].filter(Boolean).join(' · ')
}

function describeLimit (limit, total) {
  if (limit === undefined) return 'Set a limit'
  return `${formatMoney(Math.abs(limit - total))} ${total > limit ? 'over' : 'under'} the ${formatMoney(limit)} limit`
}

function Limit ({ plan }) {
  const [editing, setEditing] = useState(false)
  const { limit, totals: { total } } = plan
  const isOver = total > limit
  return (
    <View style={limit > 0 ? styles.withBar : styles.alone}>
      <Touch onPress={() => setEditing(true)}>
        <Row>
          <Txt variant='label' tone={isOver ? 'danger' : 'in'}>{describeLimit(limit, total)}</Txt>
          <Icon icon={icons.edit} size={16} tone={isOver ? 'danger' : 'in'} />
        </Row>
      </Touch>
      {limit > 0 && <ProgressBar label='Share of the limit' percent={total * 100 / limit} tone={isOver ? 'outFill' : 'inFill'} />}
      {editing && <LimitSheet plan={plan} onClose={() => setEditing(false)} />}
    </View>
  )
}

/** The list's total against its limit, the budget's grocery line and the period's room. */
export function PlanSummary ({ plan }) {
  const { period, line, room } = usePlanBudget(plan)
  const { total, onDebt } = plan.totals
  const isSamePeriod = period.kind === plan.period.kind && period.start === plan.period.start
  return (
    <Hero label={plan.finished && !plan.items.some(isDaily) ? 'Spent on this trip' : 'List total'} figure={formatMoney(total)} caption={captionOf(plan)}>
      {(plan.started || plan.items.length > 0) && (
        <>
          <Column gap='none'>
            {!isSamePeriod && <Txt variant='caption' tone='muted'>Budget for {formatPeriod(period)}</Txt>}
            <Fact label='Grocery line' value={formatMoney(line.amount)} />
            {onDebt > 0 && <Fact label='On a tab or card' value={formatMoney(onDebt)} />}
            {room !== undefined && <Fact label={room < 0 ? 'Shortfall' : 'Room left'} value={formatMoney(Math.abs(room))} tone={room < 0 ? 'danger' : 'text'} />}
          </Column>
          {!(plan.finished && plan.limit === undefined) && <Limit plan={plan} />}
        </>
      )}
    </Hero>
  )
}

/** Lists of another kind that share this one's grocery line, which would otherwise count out of sight. */
export function OtherLists ({ plan, onShow }) {
  const others = usePlanBudget(plan).line.plans.filter(({ period }) => period.kind !== plan.period.kind)
  return others.length > 0 && (
    <Card flush>
      {others.slice(0, MOST_OTHER_LISTS).map(({ id, period, total }) => (
        <ListRow
          key={id}
          icon={mdiFormatListChecks}
          title={formatPeriod(period)}
          subtitle={`A ${period.kind} list in the same budget`}
          value={formatMoney(total)}
          onPress={() => onShow(period)}
        />
      ))}
    </Card>
  )
}
