import { memo, useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { nextPeriod } from '../../../shared/periods.js'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import { useBudget } from '../../hooks/useBudget.js'
import { icons } from '../../theme/icons.js'
import { sizes } from '../../theme/sizes.js'
import { Button, Column, IconButton, List, Row, Screen, Txt, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { budgetRows } from './budgetRows.js'
import { BudgetSummary } from './BudgetSummary.jsx'
import { BillDialog } from './Dialogs/BillDialog.jsx'
import { LineRow } from './LineRow.jsx'
import { GroceryRow, MinimumRow } from './LinkedRows.jsx'
import { PeriodPicker, useShownPeriod } from './PeriodPicker.jsx'

const NO_ROWS = []

function Heading ({ title, note, total, newLine }) {
  return (
    <Row gap='none' style={{ minHeight: sizes.touch }}>
      <Row grow spread wrap>
        <Column gap='none' style={{ flexShrink: 1 }}>
          <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{title}</Txt>
          {note && <Txt variant='small' tone='muted'>{note}</Txt>}
        </Column>
        <Txt variant='heading' tone='primary'>{formatMoney(total)}</Txt>
      </Row>
      {newLine
        ? <IconButton icon={icons.add} label={`Add to ${title}`} onPress={() => goTo('BudgetLineForm', newLine)} />
        : <Column style={{ width: sizes.touch }} />}
    </Row>
  )
}

const ROW_BY_TYPE = {
  heading: memo(Heading),
  line: memo(LineRow),
  groceries: memo(GroceryRow),
  minimum: memo(MinimumRow)
}

function renderRow ({ item: { type, ...row } }) {
  const BudgetRow = ROW_BY_TYPE[type]
  return <BudgetRow {...row} />
}

export default function Budget ({ navigation, route: { params } }) {
  const shown = useShownPeriod(params)
  const { period, day } = shown
  const budget = useBudget(period)
  const nextBudget = useBudget(nextPeriod(period))
  // The figure is drawn first and the rows a moment later.
  const rows = useAfterPaint(useMemo(() => budgetRows(budget, nextBudget, day), [budget, nextBudget, day]), NO_ROWS)
  const tappedBill = params?.billId && budget.occurrences.find(({ lineId, date }) => lineId === params.billId && date === params.day)

  const add = category => goTo('BudgetLineForm', { category, day })

  return (
    <Screen
      title='Budget'
      scroll={false}
      actions={<IconButton icon={MODULES.CashFlow.icon} label='Cash flow' onPress={() => goTo('CashFlow', { day, kind: period.kind })} />}
      footer={<Button icon={icons.add} onPress={() => add(budget.hasIncome || budget.nextPay ? 'household' : 'income')}>Add a line</Button>}
    >
      <List
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          <Column gap='md'>
            <PeriodPicker shown={shown} />
            <BudgetSummary budget={budget} onAddIncome={() => add('income')} onShowMonth={() => shown.showKind('month')} />
          </Column>
        }
      />
      {tappedBill && <BillDialog bill={tappedBill} onClose={() => navigation.setParams({ billId: undefined })} />}
    </Screen>
  )
}
