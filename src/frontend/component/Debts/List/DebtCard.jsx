import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { nextDueRow } from '../../../../shared/debts/dueRows.js'
import { describeRate, describeTerms } from '../../../../shared/debts/terms.js'
import { formatMoney } from '../../../../shared/money.js'
import { space } from '../../../theme/sizes.js'
import { Button, Column, Fact, Row, UnfoldingRow, goTo } from '../../Common/index.js'
import { DebtProgress } from '../DebtProgress.jsx'
import { PayButton } from '../Dues/DueRow.jsx'
import { NextDue } from '../Dues/NextDue.jsx'
import { EntryShortcuts } from '../EntryShortcuts.jsx'
import { kindOptionOf } from '../kinds.js'

const QUICK_ENTRIES = ['purchase', 'penalty', 'statement']
const styles = StyleSheet.create({ summary: { paddingHorizontal: space.lg, paddingBottom: space.md } })

export const DebtCard = memo(function DebtCard ({ debt }) {
  const summary = (
    <Column gap='xs' style={styles.summary}>
      <DebtProgress debt={debt} aside={debt.balance > 0 && describeTerms(debt)} />
      <Row>
        <Column grow><NextDue debt={debt} /></Column>
        {debt.status === 'active' && <PayButton debt={debt} row={nextDueRow(debt)} />}
      </Row>
    </Column>
  )
  return (
    <UnfoldingRow icon={kindOptionOf(debt).icon} title={debt.lenderName} value={formatMoney(debt.balance)} summary={summary}>
      <Button kind='secondary' onPress={() => goTo('DebtDetail', { debtId: debt.id })}>History and details</Button>
      <Fact label='Original amount' value={formatMoney(debt.originalAmount)} />
      <Fact label='Interest' value={describeRate(debt)} />
      <EntryShortcuts debt={debt} only={QUICK_ENTRIES} />
    </UnfoldingRow>
  )
})
