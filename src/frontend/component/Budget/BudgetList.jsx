import { memo, useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { nextPeriod } from '../../../shared/periods.js'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import { budgetOf, useBudgetSources } from '../../hooks/useBudget.js'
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

const rowsFor = ({ sources, period, day }) => budgetRows(budgetOf(period, sources), budgetOf(nextPeriod(period), sources), day)

/** The rows are worked out and drawn a frame after the `header`, which holds the figure. */
export function BudgetList ({ shown: { period, day }, header }) {
  const sources = useBudgetSources()
  const painted = useAfterPaint(useMemo(() => ({ sources, period, day }), [sources, period, day]))
  const rows = useMemo(() => (painted ? rowsFor(painted) : NO_ROWS), [painted])
  return <List data={rows} renderItem={renderRow} ListHeaderComponent={header} />
}
