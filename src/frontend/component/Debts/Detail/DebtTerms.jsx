import { msg, t } from '@lingui/core/macro'
import { addDays, formatDay, formatOrdinal } from '../../../../shared/calendar.js'
import { termsHistory } from '../../../../shared/debts/terms.js'
import { Card, Fact, Section, Txt } from '../../Common/index.js'
import { kindOptionOf } from '../kinds.js'
import { describeLateCharges, describePayment, describeRate, describeSchedule, describeWhen } from '../termWords.js'
import { TrueCost } from '../TrueCost.jsx'

const STATUS_LABELS = { active: msg`Active`, paid: msg`Paid off`, archived: msg`In the archive` }

/** Terms that have ended or are still to start, in words. */
function otherTermsOf ({ record, today }) {
  return termsHistory(record).flatMap(other => {
    const terms = `${describeSchedule(other, today)} · ${describeRate({ ...record, ...other })}`
    if (other.since > today) {
      const date = formatDay(other.since)
      return t`From ${date}: ${terms}`
    }
    const date = other.replacedOn <= today && formatDay(addDays(other.replacedOn, -1))
    return date ? t`Until ${date}: ${terms}` : []
  })
}

export function DebtTerms ({ debt }) {
  const facts = [
    [t`Status`, debt.wasMoved ? t`Moved to another loan` : STATUS_LABELS[debt.status]],
    [t`Type`, kindOptionOf(debt).label],
    [t`Payment`, describePayment(debt)],
    [t`When`, describeWhen(debt, debt.today)],
    [t`Statement day`, debt.statementDay && formatOrdinal(debt.statementDay)],
    [t`Interest`, describeRate(debt)],
    [t`Late charges`, describeLateCharges(debt)],
    [t`Borrowed`, debt.borrowedOn && formatDay(debt.borrowedOn)],
    [t`Deducted from my pay`, debt.fromPay && t`Yes`],
    [t`Must keep up`, debt.mustKeepUp && t`Yes`],
    [t`Reminders`, debt.reminderOn && debt.hasPaymentSet && !debt.fromPay ? t`On` : t`Off`]
  ]
  return (
    <Section title={t`Terms`}>
      <Card>
        {facts.filter(([, value]) => value).map(([label, value]) => <Fact key={label} label={label} value={value} />)}
        {otherTermsOf(debt).map(words => <Txt key={words} variant='small' tone='muted'>{words}</Txt>)}
      </Card>
      <TrueCost record={debt.record} />
    </Section>
  )
}
