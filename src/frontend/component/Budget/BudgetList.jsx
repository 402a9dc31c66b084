import { memo, useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { nextPeriod } from '../../../shared/periods.js'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import { useBudget } from '../../hooks/useBudget.js'
import { icons } from '../../theme/icons.js'
import { sizes } from '../../theme/sizes.js'
import { Column, IconButton, List, Row, Txt, goTo } from '../Common/index.js'
import { budgetRows } from './budgetRows.js'
import { LineRow } from './LineRow.jsx'
import { GroceryRow, MinimumRow } from './LinkedRows.jsx'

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

/** The rows follow a frame after the `header`, which holds the figure. */
export function BudgetList ({ shown: { period, day }, header }) {
  const budget = useBudget(period)
  const nextBudget = useBudget(nextPeriod(period))
  const rows = useAfterPaint(useMemo(() => budgetRows(budget, nextBudget, day), [budget, nextBudget, day]), NO_ROWS)
  return <List data={rows} renderItem={renderRow} ListHeaderComponent={header} />
}
