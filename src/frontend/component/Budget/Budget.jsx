import { t } from '@lingui/core/macro'
import { budgetOf, useBudget, useBudgetSources } from '../../hooks/useBudget.js'
import { Column, IconButton, PeriodStepper, Screen, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { BudgetList } from './BudgetList.jsx'
import { BudgetSummary } from './BudgetSummary.jsx'
import { BillDialog } from './Dialogs/BillDialog.jsx'
import { MonthSwitch, useShownPeriod } from './PeriodPicker.jsx'

function TappedBill ({ period, billId, day, onClose }) {
  const bill = useBudget(period).occurrences.find(({ lineId, date }) => lineId === billId && date === day)
  return bill && <BillDialog bill={bill} onClose={onClose} />
}

export default function Budget ({ navigation, route: { params } }) {
  const shown = useShownPeriod(params)
  const sources = useBudgetSources()
  const { period, day, byMonth, showPeriod } = shown

  function addLine () {
    const { hasIncome, nextPay } = budgetOf(period, sources)
    goTo('BudgetLineForm', { category: hasIncome || nextPay ? 'household' : 'income', day })
  }

  const openCashFlow = () => goTo('CashFlow', { day, ...(byMonth && { kind: 'month' }) })
  const header = (
    <Column gap='xs'>
      <PeriodStepper period={period} onChange={showPeriod} />
      <BudgetSummary shown={shown} />
    </Column>
  )
  return (
    <Screen
      title={t`Budget`}
      scroll={false}
      actions={<><MonthSwitch shown={shown} /><IconButton icon={MODULES.CashFlow.icon} label={t`Cash flow`} onPress={openCashFlow} /></>}
      add={{ label: t`Add a line`, onPress: addLine }}
    >
      <BudgetList shown={shown} header={header} />
      {params?.billId && <TappedBill {...params} period={period} onClose={() => navigation.setParams({ billId: undefined })} />}
    </Screen>
  )
}
