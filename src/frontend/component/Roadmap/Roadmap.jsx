import { t } from '@lingui/core/macro'
import { mdiSortVariant } from '@mdi/js'
import { memo, useMemo } from 'react'
import { formatAmount, formatMoney } from '../../../shared/money.js'
import { STRATEGIES } from '../../../shared/roadmap/order.js'
import { payingMonthly } from '../../../shared/roadmap/whatIf.js'
import { useStanding } from '../../hooks/useRoadmap.js'
import { LivingCostsNotice } from '../Budget/LivingCostsNotice.jsx'
import { AfterPaint, Button, MoneyField, Screen, Section, Term, Txt } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { DebtFreeBand } from '../Payoff/DebtFreeBand.jsx'
import { ExtraAmountField } from '../Payoff/ExtraAmountField.jsx'
import { LimitNotice } from '../Payoff/LimitNotice.jsx'
import { MonthTable } from '../Payoff/MonthTable.jsx'
import { NothingOwed } from '../Payoff/NothingOwed.jsx'
import { OfferRow } from '../Payoff/OfferRow.jsx'
import { PayoffDates } from '../Payoff/PayoffDates.jsx'
import { LumpSums } from './LumpSums.jsx'
import { OwnOrder } from './OwnOrder.jsx'
import { PlanBadge } from './PlanBadge.jsx'
import { PlanVersusActual } from './PlanVersusActual.jsx'
import { SavePlanButton } from './SavePlanButton.jsx'
import { StrategyCards } from './StrategyCards.jsx'
import { Tips } from './Tips.jsx'
import { usePlanDraft } from './usePlanDraft.js'
import { WhatToPay } from './WhatToPay.jsx'

function describeExtra ({ choice, minimums, months, monthlySum }) {
  const [usual, sum, freed] = [minimums, monthlySum, choice.freed ?? 0].map(formatMoney)
  if (choice.extraMonthly + minimums > monthlySum && months.some(month => month.isHeld) && choice.extraMonthly > 0) {
    return t`You can pay at most ${sum} a month, so only what fits in that is counted.`
  }
  if (choice.freed > 0) return t`Includes ${freed} freed by debts that you paid off. With minimums, ${sum} a month.`
  return choice.extraMonthly > 0 ? t`With minimums, ${sum} a month.` : t`On top of ${usual} a month in minimums.`
}

function describeLimit (most, { hasIncome, windfall }) {
  if (!hasIncome) return t`Your budget has no income yet. Left empty, there is no limit.`
  const [amount, once] = [most, windfall].map(formatMoney)
  return [
    t`Left empty, it is what your budget leaves for lenders: ${amount}.`,
    windfall > 0 && t`That leaves out ${once} of one-time income, which can go in as a lump sum.`
  ].filter(Boolean).join(' ')
}

function LimitField ({ limit, budget }) {
  const most = Math.max(0, budget.capacity)
  return (
    <MoneyField
      label={t`The most I can pay a month`}
      hint={describeLimit(most, budget)}
      placeholder={budget.hasIncome ? formatAmount(most) : ''}
      error={limit.problem}
      value={limit.text}
      onChange={limit.type}
    />
  )
}

const Details = memo(function Details ({ standing, roadmap, roadmaps }) {
  return (
    <>
      <Tips standing={standing} roadmap={roadmap} roadmaps={roadmaps} />
      <OfferRow />
      <PayoffDates roadmap={roadmap} />
      <MonthTable explains roadmap={roadmap} />
      <PlanVersusActual standing={standing} />
      <Txt variant='small' tone='muted' centered>
        {t`These are estimates for planning. Your lender’s own figures come first.`}
      </Txt>
    </>
  )
})

function Choices ({ standing, draft, roadmaps }) {
  const { choice, extra, limit, roadmap } = draft
  const term = <Term name={choice.strategy === 'avalanche' ? 'avalanche' : 'snowball'} />
  const takeOverOrder = () => draft.setOrder(roadmap.courses.map(course => course.debt.id))
  return (
    <>
      <Section title={t`How much can you pay?`}>
        <LivingCostsNotice />
        <LimitField limit={limit} budget={standing.budget} />
        <ExtraAmountField label={t`Extra each month`} hint={describeExtra(roadmap)} extra={extra} />
        <LumpSums lumpSums={draft.lumpSums} today={standing.today} onChange={draft.setLumpSums} />
      </Section>
      <Section title={t`Which debt gets the extra first?`} action={term}>
        <StrategyCards roadmaps={roadmaps} value={choice.strategy} onChange={draft.setStrategy} />
        {choice.strategy === 'own' && <OwnOrder roadmap={roadmap} onChange={draft.setOrder} />}
        {!roadmaps.own && standing.open.length > 1 && (
          <Button kind='quiet' icon={mdiSortVariant} onPress={takeOverOrder}>{t`Choose my own order`}</Button>
        )}
      </Section>
    </>
  )
}

/** The part of the screen that needs a forecast for every strategy. */
function ChoicesAndDetails ({ standing, draft }) {
  const { hasOwnOrder, roadmap, roadmapUnder } = draft
  const roadmaps = useMemo(() => {
    const offered = STRATEGIES.filter(strategy => strategy !== 'own' || hasOwnOrder)
    return Object.fromEntries(offered.map(strategy => [strategy, roadmapUnder(strategy)]))
  }, [hasOwnOrder, roadmapUnder])

  return (
    <>
      <Choices standing={standing} draft={draft} roadmaps={roadmaps} />
      <Details standing={standing} roadmap={roadmap} roadmaps={roadmaps} />
    </>
  )
}

function Builder ({ standing }) {
  const { debts, isFollowed, comparison } = standing
  const draft = usePlanDraft(standing)
  const { choice, extra, limit, roadmap } = draft
  const isSaved = isFollowed && !draft.isChanged

  function trySum (sum) {
    limit.choose(sum)
    extra.choose(payingMonthly(roadmap, sum).extraMonthly + (roadmap.choice.freed ?? 0))
  }

  const disabled = Boolean(extra.problem || limit.problem)
  const saveButton = (
    <SavePlanButton standing={standing} choice={choice} isSaved={isSaved} disabled={disabled} onSaved={draft.reset} />
  )
  return (
    <Screen title={t`Roadmap`} footer={!isSaved && saveButton}>
      <DebtFreeBand roadmap={roadmap} debts={debts} isPlan={isFollowed || choice.extraMonthly > 0}>
        {isSaved && <PlanBadge status={comparison.status} />}
      </DebtFreeBand>
      {!roadmap.freeOn && <LimitNotice debts={debts} roadmap={roadmap} onTry={trySum} />}
      <WhatToPay roadmap={roadmap} />
      <AfterPaint>
        {roadmap.freeOn && <LimitNotice debts={debts} roadmap={roadmap} />}
        <ChoicesAndDetails standing={standing} draft={draft} />
        {isSaved && saveButton}
      </AfterPaint>
    </Screen>
  )
}

export default function Roadmap () {
  const standing = useStanding()
  if (standing.open.length > 0) return <Builder standing={standing} />
  return <Screen title={t`Roadmap`}><NothingOwed icon={MODULES.Roadmap.icon} debts={standing.debts} /><OfferRow /></Screen>
}
