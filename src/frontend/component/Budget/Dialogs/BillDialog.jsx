import { mdiReceiptTextOutline } from '@mdi/js'
import { formatDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { icons } from '../../../theme/icons.js'
import { Button, IconDialog } from '../../Common/index.js'
import { PaidButton } from '../PaidButton.jsx'

/** The bill that a tapped reminder was about. */
export function BillDialog ({ bill, onClose }) {
  return (
    <IconDialog
      icon={bill.paid ? icons.done : mdiReceiptTextOutline}
      title={bill.label}
      message={`${formatMoney(bill.amount)}, due ${formatDay(bill.date)}.${bill.paid ? ' Paid.' : ''}`}
      onClose={onClose}
      actions={
        <>
          <Button grow kind='secondary' onPress={onClose}>Close</Button>
          <PaidButton grow bill={bill} />
        </>
      }
    />
  )
}
