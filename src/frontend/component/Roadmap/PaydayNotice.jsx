import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { roadmapUntilPayday } from '../../../shared/payday/roadmapUntilPayday.js'
import { usePaydayPlan } from '../../hooks/usePaydayPlan.js'
import { Button, Notice, goTo } from '../Common/index.js'

/** Says why the roadmap's amounts are not the payday plan's, and leads there. */
export function PaydayNotice ({ roadmap }) {
  const plan = usePaydayPlan()
  const { asked, exceedsCash } = roadmapUntilPayday(roadmap, plan)
  if (!exceedsCash && !roadmap.months[0].isShort) return null

  const [amount, cash] = [asked, plan.cash].map(formatMoney)
  const day = formatShortDay(plan.period.end)
  const openPlan = <Button kind='quiet' onPress={() => goTo('PaydayPlan')}>{t`Open the payday plan`}</Button>
  return (
    <Notice tone={exceedsCash ? 'warning' : 'in'} actions={openPlan}>
      {exceedsCash
        ? t`This asks for ${amount} by ${day}, but you have ${cash} for lenders until then.`
        : t`The roadmap shares out a whole month. The payday plan splits the money that you have now.`}
    </Notice>
  )
}
