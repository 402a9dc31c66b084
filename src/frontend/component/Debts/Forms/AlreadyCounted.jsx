import { t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { ChoiceField } from '../../Common/index.js'

/** Asks whether the opening balance or a statement, the `holder`, already has an entry in it. */
export function AlreadyCounted ({ holder, today, value, onChange }) {
  const amount = formatMoney(holder.amount)
  const date = formatNearDay(holder.day, today)
  return (
    <ChoiceField
      label={holder.kind === 'opening'
        ? t`Is this already in the opening balance of ${amount} on ${date}?`
        : t`Is this already in the statement of ${amount} on ${date}?`}
      options={[{ value: true, label: t`Yes, already in it` }, { value: false, label: t`No, change the balance` }]}
      value={value}
      onChange={onChange}
    />
  )
}
