import { useMemo } from 'react'
import { nextDueRows } from '../../../shared/debts/dueRows.js'
import { useDebts } from '../../hooks/useDebts.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, Section, goTo } from '../Common/index.js'
import { DueRow } from './Dues/DueRow.jsx'

const DUES_SHOWN = 3

/** The next three dues, or nothing while there are none. */
export function DuesHomeCard () {
  const debts = useDebts()
  const rows = useMemo(() => nextDueRows(debts, DUES_SHOWN), [debts])
  if (rows.length === 0) return null
  return (
    <Section title='Next dues'>
      <Card flush>
        {rows.map(row => <DueRow key={row.key} row={row} />)}
        <ListRow title='Due before next payday' endIcon={icons.next} onPress={() => goTo('DuesBeforePayday')} />
      </Card>
    </Section>
  )
}
