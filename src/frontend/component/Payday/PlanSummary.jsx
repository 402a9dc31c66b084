import { msg, t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { couldKeepMorePromises } from '../../../shared/payday/paydayPlan.js'
import { putPromisesFirst, splitAgain } from '../../../shared/payday/planChanges.js'
import { cycleOn, formatPeriod, nextPeriod } from '../../../shared/periods.js'
import { useBudget, useLacksLivingCosts } from '../../hooks/useBudget.js'
import { useChangePlan } from '../../hooks/usePaydayPlan.js'
import { icons } from '../../theme/icons.js'
import { LivingCostsNotice } from '../Budget/LivingCostsNotice.jsx'
import { Button, Card, Column, Notice, Row, Segments, Txt, goTo, optionsFrom } from '../Common/index.js'
import { PlanFigures } from './PlanFigures.jsx'

const METHOD_OPTIONS = optionsFrom({ fairShares: msg`Fair shares`, fewestCharges: msg`Fewest charges` })
const METHOD_HINTS = {
  fairShares: msg`Each lender gets the same part of what is due, after the debts that you must keep up.`,
  fewestCharges: msg`The debts that cost most to leave waiting come first, after those that you must keep up.`
}

function Split ({ plan }) {
  const change = useChangePlan()
  const amount = formatMoney(Math.abs(plan.unshared))
  if (plan.byHand) {
    const again = <Button kind='quiet' onPress={() => change(splitAgain(plan))}>{t`Split it for me again`}</Button>
    if (plan.unshared < 0) {
      return <Notice tone='warning' actions={again}>{t`Your amounts are ${amount} more than you have.`}</Notice>
    }
    return (
      <Notice actions={again}>
        {plan.unshared > 0 ? t`Your amounts leave ${amount} unused.` : t`You chose these amounts.`}
      </Notice>
    )
  }
  return plan.gap > 0 && plan.cash > 0 && plan.rows.length > 1 && (
    <Column gap='xs'>
      <Segments
        label={t`How to split it`}
        options={METHOD_OPTIONS}
        value={plan.method}
        onChange={method => change(splitAgain(plan, method))}
      />
      <Txt variant='small' tone='muted'>{METHOD_HINTS[plan.method]}</Txt>
    </Column>
  )
}

function PromisesFirst ({ plan }) {
  const change = useChangePlan()
  const keepThem = <Button kind='quiet' onPress={() => change(putPromisesFirst(plan))}>{t`Put my promises first`}</Button>
  return couldKeepMorePromises(plan) && (
    <Notice tone='warning' actions={keepThem}>{t`This split gives a lender less than you promised.`}</Notice>
  )
}

function Spare ({ plan }) {
  const next = useBudget(nextPeriod(plan.period))
  const amount = formatMoney(plan.spare)
  const shortfall = formatMoney(-next.room)
  return (
    <Notice tone='good' actions={<Button kind='quiet' onPress={() => goTo('Roadmap')}>{t`See the roadmap`}</Button>}>
      {next.hasIncome && next.room < 0
        ? t`${amount} is left after every due. Your next pay falls ${shortfall} short, so keep money aside for that first.`
        : t`${amount} is left after every due. The roadmap shows where it helps most.`}
    </Notice>
  )
}

/** Rent that falls in the next period may need more than that period brings, and it comes before this one's lenders. */
function NextLivingGap ({ plan }) {
  const next = useBudget(nextPeriod(plan.period))
  const days = formatPeriod(next.period)
  const amount = formatMoney(-next.capacity)
  return next.hasIncome && -next.capacity > plan.spare && (
    <Notice tone='warning'>
      {t`Your income for ${days} is ${amount} short of your savings and living costs. Keep that aside before you pay lenders.`}
    </Notice>
  )
}

function StaleCash ({ plan, onChangeCash }) {
  const day = formatShortDay(plan.staleCashOn)
  return (
    <Notice actions={<Button kind='quiet' onPress={onChangeCash}>{t`Type what I have`}</Button>}>
      {t`You typed your cash on ${day}, so it leaves out what you have earned since.`}
    </Notice>
  )
}

export function PlanSummary ({ plan, onChangeCash }) {
  const lacksLivingCosts = useLacksLivingCosts() && !plan.isCashTyped
  const payday = formatShortDay(plan.payday)
  const { varies } = cycleOn(plan.period.cycles, plan.payday)
  const livingGap = formatMoney(plan.livingGap)
  const assumed = formatMoney(plan.assumedIncome)
  return (
    <Column>
      <Card style={{ gap: 0, paddingBottom: 0 }}>
        <PlanFigures plan={plan} />
        <Row spread wrap gap='none'>
          <Txt variant='small' tone='muted'>{varies ? t`Next week starts ${payday}` : t`Next payday: ${payday}`}</Txt>
          <Button kind='quiet' icon={icons.edit} onPress={onChangeCash}>{t`My cash`}</Button>
        </Row>
      </Card>
      {!plan.isCashKnown && plan.need > 0 && (
        <Notice actions={<Button kind='quiet' onPress={onChangeCash}>{t`Type what I have`}</Button>}>
          {t`Your budget has no income for these days. Say what you have, and Ahon shares it out.`}
        </Notice>
      )}
      {plan.staleCashOn && <StaleCash plan={plan} onChangeCash={onChangeCash} />}
      {plan.assumedIncome > 0 && plan.cash > 0 && (
        <Notice>
          {t`This counts on ${assumed} of takings that you have not recorded. Pay only from money that has come in.`}
        </Notice>
      )}
      {plan.livingGap > 0 && (
        <Notice tone='warning' actions={<Button kind='quiet' onPress={() => goTo('Budget')}>{t`See the budget`}</Button>}>
          {t`Your savings and living costs alone are ${livingGap} more than this pay. Food and home come before any lender.`}
        </Notice>
      )}
      {!plan.isCashTyped && plan.cash > 0 && plan.need > 0 && <NextLivingGap plan={plan} />}
      {lacksLivingCosts && <LivingCostsNotice />}
      {!lacksLivingCosts && plan.spare > 0 && <Spare plan={plan} />}
      <Split plan={plan} />
      <PromisesFirst plan={plan} />
    </Column>
  )
}
