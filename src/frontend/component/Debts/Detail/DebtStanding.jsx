import { t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { Badge, Card, Fact, Hero, Notice, Section } from '../../Common/index.js'
import { DebtProgress } from '../DebtProgress.jsx'
import { describeStanding } from '../dueWords.js'
import { Celebration } from './Celebration.jsx'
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

/** The top of a debt's page: what is left, how far it has come, and anything that needs a look. */
export function DebtStanding ({ debt }) {
  const { words, tone } = describeStanding(debt)
  const overpaid = formatMoney(debt.overpaid)
  return (
    <>
      {debt.balance === 0 && debt.overpaid === 0 && debt.totals.paid > 0 && !debt.wasMoved && <Celebration debt={debt} />}
      <Hero label={t`Left to pay`} figure={formatMoney(debt.balance)}>
        <DebtProgress debt={debt} />
        <Badge tone={tone}>{words}</Badge>
        {debt.overdueAmount > 0 && <Fact label={t`Overdue`} value={formatMoney(debt.overdueAmount)} tone='danger' />}
      </Hero>
      {debt.overpaid > 0 && (
        <Notice tone='warning' title={t`Overpaid by ${overpaid}`}>
          {t`The payments add up to more than was owed. If one was recorded twice, perhaps on two phones, delete it below. If a charge is missing, add it.`}
        </Notice>
      )}
      {debt.rateUnknown && debt.status === 'active' && (
        <Notice>{t`No interest is added, as the rate is not known. Ask your lender for the balance now and then, and update it here.`}</Notice>
      )}
    </>
  )
}
