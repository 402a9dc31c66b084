import { useDeferredValue, useState } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { useBothRoadmaps, useStanding } from '../../hooks/useRoadmap.js'
import { AfterPaint, Screen, Section, Txt } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { DebtFreeHero } from '../Payoff/DebtFreeHero.jsx'
import { ExtraAmountField, useExtraAmount } from '../Payoff/ExtraAmountField.jsx'
import { NothingOwed } from '../Payoff/NothingOwed.jsx'
import { PayoffDates } from '../Payoff/PayoffDates.jsx'
import { PlanBadge } from './PlanBadge.jsx'
import { PlanVersusActual } from './PlanVersusActual.jsx'
import { SavePlanButton } from './SavePlanButton.jsx'
import { StrategyCards } from './StrategyCards.jsx'
import { Tips } from './Tips.jsx'
import { WhatToPay } from './WhatToPay.jsx'

const { label: TITLE, icon: ICON } = MODULES.Roadmap

function describeMonthlySum ({ monthlySum, extraMonthly }, freed) {
  if (extraMonthly === 0) return `On top of ${formatMoney(monthlySum)} a month in minimums.`
  const sum = `With minimums, ${formatMoney(monthlySum)} a month.`
  return freed > 0 && extraMonthly >= freed ? `Includes ${formatMoney(freed)} freed by debts that you paid off. ${sum}` : sum
}

function Details (latest) {
  // The date and the two strategies answer a tap first; these longer parts follow.
  const { standing, roadmap, alternative } = useDeferredValue(latest)
  return (
    <>
      <PayoffDates open={standing.open} roadmap={roadmap} />
      <WhatToPay open={standing.open} roadmap={roadmap} />
      <PlanVersusActual standing={standing} />
      <Tips standing={standing} roadmap={roadmap} alternative={alternative} />
      <Txt variant='small' tone='muted' centered>These are estimates for planning. Your lender’s own figures come first.</Txt>
    </>
  )
}

function Builder ({ standing }) {
  const saved = standing.choice
  const [picked, setPicked] = useState()
  const strategy = picked ?? saved.strategy
  const extra = useExtraAmount(saved.extraMonthly)
  const roadmaps = useBothRoadmaps(standing, extra.amount)
  const roadmap = roadmaps[strategy]
  const alternative = Object.values(roadmaps).find(other => other !== roadmap)
  const isSaved = standing.plan !== undefined && saved.strategy === strategy && saved.extraMonthly === extra.amount

  const choice = { strategy, extraMonthly: extra.amount }
  const footer = <SavePlanButton standing={standing} choice={choice} isSaved={isSaved} disabled={Boolean(extra.problem)} onSaved={extra.reset} />
  return (
    <Screen title={TITLE} footer={footer}>
      <DebtFreeHero roadmap={roadmap} today={standing.today}>
        {isSaved && <PlanBadge status={standing.comparison.status} />}
      </DebtFreeHero>
      <Section title='Which debt gets the extra first?'>
        <StrategyCards roadmaps={roadmaps} value={strategy} onChange={setPicked} />
      </Section>
      <ExtraAmountField label='Extra each month' hint={describeMonthlySum(roadmap, saved.freed)} extra={extra} />
      <AfterPaint><Details standing={standing} roadmap={roadmap} alternative={alternative} /></AfterPaint>
    </Screen>
  )
}

export default function Roadmap () {
  const standing = useStanding()
  if (standing.open.length > 0) return <Builder standing={standing} />
  return <Screen title={TITLE}><NothingOwed icon={ICON} hadDebts={standing.debts.length > 0} /></Screen>
}
