import { t } from '@lingui/core/macro'
import { mdiReceiptTextOutline } from '@mdi/js'
import { formatDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { icons } from '../../../theme/icons.js'
import { Button, IconDialog } from '../../Common/index.js'
import { PaidButton } from '../PaidButton.jsx'

/** The bill that a tapped reminder was about. */
export function BillDialog ({ bill, onClose }) {
  const amount = formatMoney(bill.amount)
  const day = formatDay(bill.date)
  return (
    <IconDialog
      icon={bill.paid ? icons.done : mdiReceiptTextOutline}
      title={bill.label}
      message={bill.paid ? t`${amount}, due ${day}. Paid.` : t`${amount}, due ${day}.`}
      onClose={onClose}
      actions={
        <>
          <Button grow kind='secondary' onPress={onClose}>{t`Close`}</Button>
          <PaidButton grow bill={bill} />
        </>
      }
    />
  )
}
