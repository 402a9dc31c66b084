import { formatMoney } from '../../../../shared/money.js'
import { Column, Fact, Hero, Notice } from '../../Common/index.js'
import { DebtProgress } from '../DebtProgress.jsx'
import { NextDue } from '../Dues/NextDue.jsx'
import { Celebration } from './Celebration.jsx'
import { describeChange } from './describeChange.js'

/** The lines that add up, from the original amount, to what is left. */
function Movements ({ totals: { beforeAdded, paid, charges, purchases, discounts, corrections } }) {
  const lines = [
    { label: 'Before you added it', change: beforeAdded },
    { label: 'Payments recorded', change: -paid, always: true },
    { label: 'Interest and fees', change: charges, always: true },
    { label: 'Purchases', change: purchases },
    { label: 'Discounts', change: -discounts },
    { label: 'Statement corrections', change: corrections }
  ]
  return (
    <Column gap='xs'>
      {lines.filter(({ change, always }) => always || change !== 0).map(({ label, change }) => {
        const { words, tone } = describeChange(change)
        return <Fact key={label} label={label} value={words} tone={tone} />
      })}
    </Column>
  )
}

/** The top of a debt's page: what is left, how far it has come, and anything that needs a look. */
export function DebtStanding ({ debt }) {
  return (
    <>
      {debt.balance === 0 && debt.overpaid === 0 && debt.totals.paid > 0 && <Celebration debt={debt} />}
      <Hero label='Left to pay' figure={formatMoney(debt.balance)} caption={`It started at ${formatMoney(debt.originalAmount)}.`}>
        <DebtProgress debt={debt} />
        <Movements totals={debt.totals} />
        <NextDue debt={debt} />
      </Hero>
      {debt.overpaid > 0 && (
        <Notice tone='warning' title={`Overpaid by ${formatMoney(debt.overpaid)}`}>
          The payments add up to more than was owed. If one was recorded twice, perhaps on two phones, delete it below. If a charge is missing, add it.
        </Notice>
      )}
      {debt.rateUnknown && debt.status === 'active' && (
        <Notice>No interest is added, as the rate is not known. Match your statement now and then to keep the balance true.</Notice>
      )}
    </>
  )
}
