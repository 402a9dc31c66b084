import { t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { remainingDues, uncoveredDues } from '../../../../shared/debts/dues.js'
import { formatMoney } from '../../../../shared/money.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, Column, List, ListRow, Screen, Section, Txt, goTo } from '../../Common/index.js'
import { describeDue } from '../dueWords.js'
import { OwedBand } from '../Forms/OwedBand.jsx'
import { withDebt } from '../withDebt.jsx'

const DUES_SHOWN = 3
const keyOf = due => `${due.scheduledOn}:${due.day}`

const DueRow = memo(function DueRow ({ due, today }) {
  const { words } = describeDue(due, today)
  const paid = formatMoney(due.paid)
  const date = formatNearDay(due.day, today)
  const isOverdue = due.day < today
  const details = [
    isOverdue && t`Overdue`,
    due.paid > 0 && t`${paid} paid so far`,
    due.isEstimate && t`Our estimate`
  ].filter(Boolean)
  return (
    <ListRow
      dense
      title={isOverdue ? t`Due ${date}` : words}
      subtitle={details.join(' · ')}
      value={formatMoney(due.left)}
      valueTone={isOverdue ? 'danger' : undefined}
      endIcon={icons.edit}
      onPress={() => goTo('DueForm', { debtId: due.debtId, dueOn: due.day })}
    />
  )
})

/** The first few dues, on the debt's page. */
export function NextDues ({ debt }) {
  const dues = useMemo(() => uncoveredDues(debt, DUES_SHOWN + 1), [debt])
  if (dues.length === 0) return null
  const showAll = dues.length > DUES_SHOWN && (
    <Button kind='quiet' onPress={() => goTo('DebtDues', { debtId: debt.id })}>{t`All dues`}</Button>
  )
  return (
    <Section title={t`Dues`} action={showAll}>
      <Card flush>
        {debt.lateCharges > 0 && (
          <ListRow dense title={t`Late charges to pay now`} value={formatMoney(debt.lateCharges)} valueTone='danger' />
        )}
        {dues.slice(0, DUES_SHOWN).map(due => <DueRow key={keyOf(due)} due={due} today={debt.today} />)}
      </Card>
      {!showAll && <SkippedDues debt={debt} />}
    </Section>
  )
}

/** Dues that the borrower set to nothing have none left, but must stay within reach. */
function SkippedDues ({ debt: { id: debtId, sources, today } }) {
  return sources.dueChanges.map(({ id, amount, dueOn, movedTo = dueOn }) => {
    if (amount !== 0 || movedTo < today) return null
    const date = formatNearDay(movedTo, today)
    const open = () => goTo('DueForm', { debtId, dueOn: movedTo })
    return <Button key={id} kind='quiet' onPress={open}>{t`You skipped the due of ${date}`}</Button>
  })
}

function DebtDues ({ debt }) {
  const { today } = debt
  const dues = useMemo(() => [...debt.unpaidDues.filter(({ day }) => day < debt.today), ...remainingDues(debt)], [debt])
  const header = (
    <Column>
      <OwedBand debt={debt} />
      <Txt variant='small' tone='muted'>
        {t`These are the dues if you pay what is overdue today, and the rest on time. Tap one to change it.`}
      </Txt>
      <SkippedDues debt={debt} />
    </Column>
  )
  return (
    <Screen title={t`Dues`} scroll={false}>
      <List
        data={dues}
        keyExtractor={keyOf}
        initialNumToRender={10}
        ListHeaderComponent={header}
        renderItem={({ item }) => <Card flush><DueRow due={item} today={today} /></Card>}
      />
    </Screen>
  )
}

export default withDebt(DebtDues)
