import { addDays, formatDay } from '../../../../shared/calendar.js'
import { describeRate, describeTerms } from '../../../../shared/debts/terms.js'
import { formatMoney } from '../../../../shared/money.js'
import { Card, Fact, Section, Txt } from '../../Common/index.js'
import { kindOptionOf } from '../kinds.js'
import { TrueCost } from '../TrueCost.jsx'

const STATUS_LABELS = { active: 'Active', paid: 'Paid off', archived: 'In the archive' }

export function DebtTerms ({ debt }) {
  return (
    <Section title='Terms'>
      <Card>
        <Fact label='Status' value={STATUS_LABELS[debt.status]} />
        <Fact label='Type' value={kindOptionOf(debt).label} />
        <Fact label='Original amount' value={formatMoney(debt.originalAmount)} />
        <Fact label='Payment' value={describeTerms(debt)} />
        <Fact label='Interest' value={describeRate(debt)} />
        {debt.borrowedOn && <Fact label='Borrowed' value={formatDay(debt.borrowedOn)} />}
        <Fact label='Reminders' value={debt.reminderOn ? 'On' : 'Off'} />
        {debt.earlierTerms?.map(terms => (
          <Txt key={terms.replacedOn} variant='small' tone='muted'>
            {`Until ${formatDay(addDays(terms.replacedOn, -1))}: ${describeTerms(terms)} · ${describeRate(terms)}`}
          </Txt>
        ))}
      </Card>
      <TrueCost record={debt.record} />
    </Section>
  )
}
