import { t } from '@lingui/core/macro'
import { useEffect, useRef } from 'react'
import { historyOf } from '../../../../shared/debts/history.js'
import { icons } from '../../../theme/icons.js'
import { AfterPaint, Button, Card, IconButton, Screen, Section, goTo } from '../../Common/index.js'
import { DebtPromises } from '../../Payday/DebtPromises.jsx'
import { DebtPayoff } from '../../Payoff/DebtPayoff.jsx'
import { CapsNotice } from '../CapsNotice.jsx'
import { EntryShortcuts } from '../EntryShortcuts.jsx'
import { withDebt } from '../withDebt.jsx'
import { NextDues } from './DebtDues.jsx'
import { DebtHousekeeping, DeleteDebtButton, LenderContact } from './DebtHousekeeping.jsx'
import { DebtStanding } from './DebtStanding.jsx'
import { DebtSums } from './DebtSums.jsx'
import { DebtTerms } from './DebtTerms.jsx'
import { EntryRow } from './EntryRow.jsx'

const ENTRIES_SHOWN = 5

function RecentHistory ({ debt }) {
  const { id, today } = debt
  const entries = historyOf(debt)
  const showAll = entries.length > ENTRIES_SHOWN && (
    <Button kind='quiet' onPress={() => goTo('DebtHistory', { debtId: id })}>{t`All entries`}</Button>
  )
  return (
    <Section title={t`History`} action={showAll}>
      <Card flush>
        {entries.slice(-ENTRIES_SHOWN).reverse().map((entry, index) => (
          <EntryRow key={entry.key} entry={entry} debtId={id} today={today} divided={index > 0} />
        ))}
      </Card>
    </Section>
  )
}

function DebtDetail ({ debt }) {
  const scrollRef = useRef(null)
  const isCleared = debt.balance === 0
  // The last payment may be made from far down the page, and its celebration is at the top.
  useEffect(() => {
    if (isCleared) scrollRef.current.scrollTo({ y: 0, animated: false })
  }, [isCleared])

  const actions = (
    <>
      <IconButton icon={icons.edit} label={t`Edit debt`} onPress={() => goTo('DebtForm', { debtId: debt.id })} />
      <DeleteDebtButton debt={debt} />
    </>
  )
  const footer = !isCleared && <Button onPress={() => goTo('PaymentForm', { debtId: debt.id })}>{t`Record payment`}</Button>
  return (
    <Screen title={debt.lenderName} actions={actions} footer={footer} scrollRef={scrollRef}>
      <DebtStanding debt={debt} />
      <DebtPromises debt={debt} />
      <EntryShortcuts debt={debt} />
      <AfterPaint>
        <NextDues debt={debt} />
        <RecentHistory debt={debt} />
        <CapsNotice debt={debt} />
        <DebtPayoff debt={debt} />
        <LenderContact debt={debt} />
        <DebtSums debt={debt} />
        <DebtTerms debt={debt} />
        <DebtHousekeeping debt={debt} />
      </AfterPaint>
    </Screen>
  )
}

export default withDebt(DebtDetail)
