import { t } from '@lingui/core/macro'
import {
  mdiCalendarClockOutline, mdiCashCheck, mdiChartTimelineVariant, mdiTableArrowRight, mdiTrayArrowDown
} from '@mdi/js'
import { useState } from 'react'
import { openDebts } from '../../../../shared/debts/debt.js'
import { formatMoney } from '../../../../shared/money.js'
import { compareNames } from '../../../../shared/text.js'
import { icons } from '../../../theme/icons.js'
import { Card, ListRow, Sheet, goTo } from '../../Common/index.js'
import { useExport } from '../useExport.js'

const Link = props => <ListRow dense endIcon={icons.next} {...props} />

function describeBalance (debt) {
  const balance = formatMoney(debt.balance)
  return t`Balance ${balance}`
}

/** Asks which debt, unless only one is open. */
function RecordPayment ({ active }) {
  const [choosing, setChoosing] = useState(false)

  function pay (debt) {
    setChoosing(false)
    goTo('PaymentForm', { debtId: debt.id })
  }

  return (
    <>
      <Link
        icon={mdiCashCheck}
        title={t`Record payment`}
        onPress={() => (active.length === 1 ? pay(active[0]) : setChoosing(true))}
      />
      {choosing && (
        <Sheet title={t`Which debt?`} onClose={() => setChoosing(false)}>
          <Card flush>
            {[...active].sort((left, right) => compareNames(left.lenderName, right.lenderName)).map(debt => (
              <ListRow key={debt.id} title={debt.lenderName} subtitle={describeBalance(debt)} onPress={() => pay(debt)} />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  )
}

/** What concerns all the debts, under their list. */
export function DebtsLinks ({ debts }) {
  const exportHistory = useExport()
  const active = openDebts(debts)
  return (
    <Card flush>
      {active.length > 0 && <RecordPayment active={active} />}
      <Link icon={mdiCalendarClockOutline} title={t`Payday plan`} onPress={() => goTo('PaydayPlan')} />
      <Link icon={mdiChartTimelineVariant} title={t`Payoff progress`} onPress={() => goTo('PayoffProgress')} />
      <Link icon={mdiTableArrowRight} title={t`Bring in a spreadsheet`} onPress={() => goTo('DebtImport')} />
      <ListRow dense icon={mdiTrayArrowDown} title={t`Export all history as CSV`} onPress={() => exportHistory(debts)} />
    </Card>
  )
}
