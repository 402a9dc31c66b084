import { memo, useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { nextPeriod } from '../../../shared/periods.js'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import { budgetOf, useBudgetSources } from '../../hooks/useBudget.js'
import { useHasPulledOnce } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { sizes, space } from '../../theme/sizes.js'
import { Column, IconButton, List, Row, Txt, goTo } from '../Common/index.js'
import { budgetRows } from './budgetRows.js'
import { DailyRow, LineRow } from './LineRow.jsx'
import { ArrearsRow, GroceryRow, MinimumRow, PlanRow } from './LinkedRows.jsx'

const NO_ROWS = []

// The button's target reaches into the gaps between rows, so that a heading is shorter than a row.
const TIGHT = { marginVertical: -6 }

function Heading ({ title, note, total, add }) {
  return (
    <Column gap='none' style={{ paddingLeft: space.xs }}>
      <Row gap='none' style={{ minHeight: 36 }}>
        <Row grow spread wrap>
          <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{title}</Txt>
          <Txt variant='heading' tone='primary'>{formatMoney(total)}</Txt>
        </Row>
        {add
          ? <IconButton icon={icons.add} label={add.label} style={TIGHT} onPress={() => goTo('BudgetLineForm', add.params)} />
          : <Column style={{ width: sizes.touch }} />}
      </Row>
      {note && <Txt variant='small' tone='muted'>{note}</Txt>}
    </Column>
  )
}

const ROW_BY_TYPE = {
  heading: memo(Heading),
  line: memo(LineRow),
  daily: memo(DailyRow),
  groceries: memo(GroceryRow),
  minimum: memo(MinimumRow),
  arrears: memo(ArrearsRow),
  plan: PlanRow
}

function renderRow ({ item: { type, ...row } }) {
  const BudgetRow = ROW_BY_TYPE[type]
  return <BudgetRow {...row} />
}

function rowsFor ({ sources, period, day }, hasPulledOnce) {
  const budget = budgetOf(period, sources)
  // Before the first sync, headings of ₱0.00 would say that there is nothing.
  if (!hasPulledOnce && !budget.hasData) return NO_ROWS
  return budgetRows(budget, budgetOf(nextPeriod(period), sources), day)
}

/** The rows are worked out and drawn a frame after the `header`, which holds the figure. */
export function BudgetList ({ shown: { period, day }, header }) {
  const sources = useBudgetSources()
  const hasPulledOnce = useHasPulledOnce()
  const painted = useAfterPaint(useMemo(() => ({ sources, period, day }), [sources, period, day]))
  const rows = useMemo(() => (painted ? rowsFor(painted, hasPulledOnce) : NO_ROWS), [painted, hasPulledOnce])
  return <List initialNumToRender={9} data={rows} renderItem={renderRow} ListHeaderComponent={header} />
}
