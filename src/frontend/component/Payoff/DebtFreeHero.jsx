import { formatMoney } from '../../../shared/money.js'
import { NEVER, describeEnd, describeWait } from '../../../shared/roadmap/wording.js'
import { useCapacity } from '../../hooks/useRoadmap.js'
import { AfterPaint, Hero, Notice } from '../Common/index.js'

function wordsFor (roadmap, today) {
  const { freeOn, totalInterest, neverAtThisAmount } = roadmap
  if (freeOn) {
    const interest = totalInterest > 0 ? `${formatMoney(totalInterest)} of interest still to come` : 'no interest to come'
    return { figure: describeEnd(roadmap), caption: `That is ${describeWait(today, freeOn)}, with ${interest}.` }
  }
  if (neverAtThisAmount) return { figure: 'No date yet', caption: `One or more of your debts ${NEVER}. Paying extra can change that.` }
  return { figure: 'Over 30 years', caption: 'Even a small extra amount brings that closer.' }
}

function OverCapacity ({ roadmap, today }) {
  const { capacity, shortfall } = useCapacity(roadmap, today)
  if (!shortfall) return null
  const needs = shortfall.everyMonth
    ? `It needs ${formatMoney(shortfall.needed)} a month`
    : `With one-off and overdue payments, the coming month needs ${formatMoney(shortfall.needed)}`
  return (
    <Notice tone='warning' title='This plan needs more than your capacity'>
      {needs}. Your budget leaves {formatMoney(Math.max(0, capacity))}.
    </Notice>
  )
}

/** A roadmap's debt-free date and, beside it, whether the budget can carry it. */
export function DebtFreeHero ({ roadmap, today, children }) {
  return (
    <Hero label='Debt-free date' {...wordsFor(roadmap, today)}>
      {children}
      <AfterPaint><OverCapacity roadmap={roadmap} today={today} /></AfterPaint>
    </Hero>
  )
}
