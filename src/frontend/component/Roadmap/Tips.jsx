import { t } from '@lingui/core/macro'
import { mdiLightbulbOnOutline } from '@mdi/js'
import { memo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { tipsFor } from '../../../shared/roadmap/tips.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, Section, goTo } from '../Common/index.js'
import { describeSaving } from '../Payoff/wording.js'

const WORDS = {
  catchUp: ({ amount, lender }) =>
    [t`Catch up first`, t`${amount} is overdue with ${lender}. Paying it, or agreeing on a new date, can stop penalties.`],
  askForSmallerPayments: () =>
    [t`Ask for smaller payments`, t`Your dues are more than you can pay. Tap to write a payment proposal.`],
  outpaceInterest: ({ amount, lender }) =>
    [
      t`Pay more than the interest`,
      t`${lender} adds about ${amount} a month. Only what you pay above that brings it down.`
    ],
  closeTheGap: ({ amount, lender }) =>
    [
      t`Get back to your plan`,
      t`${amount} more to ${lender} would catch you up. If that is too much, save a smaller plan that you can keep.`
    ],
  setAnAmount: ({ lender }) =>
    [
      t`Give it a monthly amount`,
      t`Nothing goes to ${lender} yet. A minimum payment or an extra amount gives it an end date.`
    ],
  switchStrategy: ({ strategy, saving }) =>
    [strategy === 'avalanche' ? t`Try the highest rate first` : t`Try the smallest balance first`, describeSaving(saving)],
  payALittleMore: ({ amount, saving }) => [t`Add ${amount} a month, if you can spare it`, describeSaving(saving)],
  avoidPenalties: ({ amount, lender }) =>
    [
      t`Keep ahead of late fees`,
      t`Penalties and extensions with ${lender} cost ${amount} in the last 90 days. A reminder can help.`
    ],
  pausePurchases: ({ amount, lender }) =>
    [t`Watch new purchases`, t`${amount} was added to ${lender} in the last 30 days. The roadmap counts on no more.`],
  findTheRate: ({ lender }) => [
    t`Ask for the rate`,
    t`${lender} is counted with no interest, so its real date may be later.`
  ],
  askForALowerRate: ({ amount, lender }) =>
    [t`Ask about a lower rate`, t`${lender} costs the most: about ${amount} of interest a month.`]
}

const ACTIONS = {
  askForSmallerPayments: () => goTo('DocumentForm'),
  closeTheGap: ({ debt, amount }) => goTo('PaymentForm', { debtId: debt.id, amount, extra: true })
}

function TipRow ({ tip }) {
  const [title, subtitle] = WORDS[tip.code]({ ...tip, amount: formatMoney(tip.amount ?? 0), lender: tip.debt?.lenderName })
  const act = ACTIONS[tip.code]
  return (
    <ListRow
      icon={mdiLightbulbOnOutline}
      title={title}
      subtitle={subtitle}
      endIcon={act && icons.next}
      onPress={act && (() => act(tip))}
    />
  )
}

export const Tips = memo(function Tips ({ standing: { debts, comparison, budget }, roadmap, roadmaps }) {
  const alternatives = [roadmaps.snowball, roadmaps.avalanche]
  const tips = tipsFor({ debts, roadmap, alternatives, comparison, knowsLivingCosts: budget.hasExpenses })
  if (tips.length === 0) return null
  return (
    <Section title={t`What to improve`}>
      <Card flush>{tips.map(tip => <TipRow key={tip.code} tip={tip} />)}</Card>
    </Section>
  )
})
