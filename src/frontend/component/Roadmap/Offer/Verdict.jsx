import { plural, t } from '@lingui/core/macro'
import { formatMoney } from '../../../../shared/money.js'
import { Notice } from '../../Common/index.js'

function describeFit (tightMonths, ceiling) {
  if (ceiling === undefined) return t`Add your income to the budget to see if it fits`
  if (tightMonths === 0) return t`With it, every month fits what you can pay`
  return plural(tightMonths, {
    1: 'With it, # month asks for more than you can pay',
    other: 'With it, # months ask for more than you can pay'
  })
}

function describeTotal ({ before, after, inHand }) {
  const hasNoDate = !before.roadmap.freeOn && before.roadmap.courses.length > 0
  if (hasNoDate) return after.roadmap.freeOn ? t`It gives you a debt-free date.` : t`You still have no debt-free date.`
  if (!after.roadmap.freeOn) return t`With it, you have no debt-free date.`
  const more = after.roadmap.totalToPay - before.roadmap.totalToPay
  const [amount, cash] = [Math.abs(more), inHand].map(formatMoney)
  if (more < 0) return t`On your roadmap, you pay ${amount} less in all.`
  if (inHand > 0) return t`You get ${cash} now, and pay ${amount} more in all on your roadmap.`
  return t`On your roadmap, you pay ${amount} more in all.`
}

/** Whether the offer fits in the `room` that the `ceiling` leaves each of the `months`, and what it does to the total. */
export function Verdict ({ comparison, months, ceiling }) {
  const tightMonths = side => months.filter(month => month[side] > month.room).length
  const [before, after] = [tightMonths('before'), tightMonths('after')]
  const owing = formatMoney(comparison.leftOwing)
  const sentences = [
    describeTotal(comparison),
    comparison.leftOwing > 0 && t`It leaves ${owing} of the chosen debts unpaid.`,
    comparison.lacksLateCharges && t`Paying it late may bring penalties, which are not counted here.`,
    comparison.endsDeduction && t`A deduction from your pay would end, which is not counted here.`,
    before > 0 && plural(before, { 1: 'Without it, # month asks too much.', other: 'Without it, # months ask too much.' })
  ]
  return (
    <Notice tone={after > 0 ? 'warning' : 'in'} title={describeFit(after, ceiling)}>
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  )
}
