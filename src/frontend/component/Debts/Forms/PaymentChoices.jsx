// The payment form's shortcuts, and the questions that only some payments raise.
import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { offerForCount, usualOffer } from '../../../../shared/debts/paymentOffer.js'
import { frequencyOf } from '../../../../shared/debts/terms.js'
import { Chip, Row, SwitchField } from '../../Common/index.js'
import { AlreadyCounted } from './AlreadyCounted.jsx'

const A_WEEK = 7

export const QuickAmounts = memo(function QuickAmounts ({ debt, amount, onChoose }) {
  const isBehindOnSeveral = debt.unpaidDues.length > 1
  const offers = [
    isBehindOnSeveral && { label: t`All that is due`, ...usualOffer(debt) },
    isBehindOnSeveral && { label: t`The oldest due`, ...offerForCount(debt, 1) },
    frequencyOf(debt) === 'day' && { label: t`7 days`, ...offerForCount(debt, A_WEEK) },
    { label: t`Pay the whole balance`, amount: debt.balance, dueOn: undefined, extra: undefined }
  ].filter(offer => offer.amount > 0 && offer.amount !== amount)
  return offers.length > 0 && (
    <Row wrap style={{ rowGap: 0 }}>
      {offers.map(({ label, ...offer }) => <Chip key={label} onPress={() => onChoose({ ...offer, isOffer: true })}>{label}</Chip>)}
    </Row>
  )
})

export function PaymentQuestions ({ preview, values, isNew, today, onChange }) {
  const { covers, heldBy, isHeld, lowerMinimum } = preview
  const fallenDues = covers.dues.filter(({ day }) => day <= values.paidOn)
  const maySplit = isNew && (values.eachOnItsDay || fallenDues.length > 1)
  return (
    <>
      {heldBy && (
        <AlreadyCounted
          holder={heldBy}
          today={today}
          value={isHeld}
          onChange={alreadyCounted => onChange({ alreadyCounted })}
        />
      )}
      {maySplit && (
        <SwitchField
          label={t`I paid each on its own day`}
          value={values.eachOnItsDay}
          onChange={eachOnItsDay => onChange({ eachOnItsDay })}
        />
      )}
      {lowerMinimum && (
        <SwitchField
          label={t`This was the minimum on my statement`}
          hint={t`Our minimum is an estimate. With this on, nothing more is asked for that due.`}
          value={values.wasMinimum}
          onChange={wasMinimum => onChange({ wasMinimum })}
        />
      )}
    </>
  )
}
