import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'

function outcomeOf ({ gap, spare }, lacksLivingCosts) {
  if (gap > 0) return { label: t`Short by`, value: formatMoney(gap), tone: 'danger' }
  return lacksLivingCosts ? undefined : { label: t`Left over`, value: formatMoney(spare), tone: 'good' }
}

function cashLabel ({ isCashTyped, staleCashOn, assumedIncome }) {
  const day = staleCashOn && formatShortDay(staleCashOn)
  if (day) return t`Cash from ${day}`
  if (isCashTyped) return t`Cash in hand`
  return assumedIncome > 0 ? t`You expect` : t`You have`
}

/** A plan's three figures, each `{ label, value, tone? }`, worded the same on Home and on the plan itself. */
export function planFacts (plan, lacksLivingCosts) {
  const day = formatShortDay(plan.period.end)
  return {
    need: { label: t`To pay by ${day}`, value: formatMoney(plan.need) },
    cash: { label: cashLabel(plan), value: plan.isCashKnown ? formatMoney(plan.cash) : t`Not known` },
    outcome: plan.isCashKnown ? outcomeOf(plan, lacksLivingCosts && !plan.isCashTyped) : undefined
  }
}
