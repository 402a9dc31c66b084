import { formatMoney } from '../../../../shared/money.js'
import { Column, Fact, Hero, Notice } from '../../Common/index.js'
import { DebtProgress } from '../DebtProgress.jsx'
import { NextDue } from '../Dues/NextDue.jsx'
import { Celebration } from './Celebration.jsx'

/** The top of a debt's page: what is left, how far it has come, and anything that needs a look. */
export function DebtStanding ({ debt }) {
  const { paid, charges, purchases } = debt.totals
  return (
    <>
      {debt.balance === 0 && debt.overpaid === 0 && paid > 0 && <Celebration debt={debt} />}
      <Hero label='Left to pay' figure={formatMoney(debt.balance)} caption={`It started at ${formatMoney(debt.originalAmount)}.`}>
        <DebtProgress debt={debt} />
        <Column gap='xs'>
          <Fact label='Payments recorded' value={formatMoney(paid)} tone='in' />
          <Fact label='Interest and fees' value={formatMoney(charges)} tone='out' />
          {purchases > 0 && <Fact label='Purchases' value={formatMoney(purchases)} tone='out' />}
        </Column>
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
