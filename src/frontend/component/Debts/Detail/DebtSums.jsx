import { t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { Card, Fact, Section } from '../../Common/index.js'
import { describeChange } from './describeChange.js'

/** The lines that add up, from the original amount, to what is left. */
export function DebtSums ({ debt: { originalAmount, balance, totals, trackedSince, today } }) {
  const date = formatNearDay(trackedSince, today)
  const lines = [
    { label: totals.beforeAdded < 0 ? t`Paid before ${date}` : t`Charged before ${date}`, change: totals.beforeAdded },
    { label: t`Payments recorded`, change: -totals.paid, always: true },
    { label: t`Moved to another loan`, change: -totals.moved },
    { label: t`Interest and fees`, change: totals.charges, always: true },
    { label: t`Bought or borrowed since`, change: totals.purchases },
    { label: t`Discounts`, change: -totals.discounts },
    { label: t`Changed to match the lender`, change: totals.corrections }
  ]
  return (
    <Section title={t`How it adds up`}>
      <Card>
        <Fact label={t`Original amount`} value={formatMoney(originalAmount)} />
        {lines.filter(({ change, always }) => always || change !== 0).map(({ label, change }) => {
          const { words, tone } = describeChange(change)
          return <Fact key={label} label={label} value={words} tone={tone} />
        })}
        <Fact strong label={t`Balance`} value={formatMoney(balance)} />
      </Card>
    </Section>
  )
}
