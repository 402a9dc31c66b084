import { useState } from 'react'
import { openDebts } from '../../../../shared/debts/debt.js'
import { nextDueRow } from '../../../../shared/debts/dueRows.js'
import { formatMoney } from '../../../../shared/money.js'
import { compareNames } from '../../../../shared/text.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { Button, Card, ListRow, Sheet } from '../../Common/index.js'
import { openPayment } from '../Dues/DueRow.jsx'

/** Asks which debt, unless only one is open. */
export function RecordPaymentButton () {
  const [choosing, setChoosing] = useState(false)
  const active = openDebts(useDebts())
  if (active.length === 0) return null

  function pay (debt) {
    setChoosing(false)
    openPayment(debt, nextDueRow(debt))
  }

  return (
    <>
      <Button grow kind='secondary' onPress={() => (active.length === 1 ? pay(active[0]) : setChoosing(true))}>Record payment</Button>
      {choosing && (
        <Sheet title='Which debt?' onClose={() => setChoosing(false)}>
          <Card flush>
            {active.sort((left, right) => compareNames(left.lenderName, right.lenderName)).map(debt => (
              <ListRow key={debt.id} title={debt.lenderName} value={formatMoney(debt.balance)} onPress={() => pay(debt)} />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  )
}
