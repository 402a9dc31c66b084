import { useBudget } from '../../hooks/useBudget.js'
import { icons } from '../../theme/icons.js'
import { Button, Column, IconButton, Screen, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { BudgetList } from './BudgetList.jsx'
import { BudgetSummary } from './BudgetSummary.jsx'
import { BillDialog } from './Dialogs/BillDialog.jsx'
import { PeriodPicker, useShownPeriod } from './PeriodPicker.jsx'

function AddButton ({ shown: { period, day } }) {
  const { hasIncome, nextPay } = useBudget(period)
  const category = hasIncome || nextPay ? 'household' : 'income'
  return <Button icon={icons.add} onPress={() => goTo('BudgetLineForm', { category, day })}>Add a line</Button>
}

function TappedBill ({ period, billId, day, onClose }) {
  const bill = useBudget(period).occurrences.find(({ lineId, date }) => lineId === billId && date === day)
  return bill && <BillDialog bill={bill} onClose={onClose} />
}

/** Each part reads the budget for itself, so that a saved line redraws the figure and not the page around it. */
export default function Budget ({ navigation, route: { params } }) {
  const shown = useShownPeriod(params)
  const { period, day } = shown
  const header = (
    <Column gap='md'>
      <PeriodPicker shown={shown} />
      <BudgetSummary shown={shown} />
    </Column>
  )
  return (
    <Screen
      title='Budget'
      scroll={false}
      actions={<IconButton icon={MODULES.CashFlow.icon} label='Cash flow' onPress={() => goTo('CashFlow', { day, kind: period.kind })} />}
      footer={<AddButton shown={shown} />}
    >
      <BudgetList shown={shown} header={header} />
      {params?.billId && <TappedBill {...params} period={period} onClose={() => navigation.setParams({ billId: undefined })} />}
    </Screen>
  )
}
