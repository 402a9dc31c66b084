import { useReminderTaps, useScheduledReminders } from '../../hooks/useReminders.js'
import { goTo } from '../Common/index.js'
import { navigationRef } from '../Common/navigate.js'

function openDue (due) {
  // A tap that launches the app arrives before there is a screen to leave.
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener('ready', () => {
      stopWaiting()
      openDue(due)
    })
    return
  }
  if (due.kind === 'debt') goTo('PaymentForm', { debtId: due.id, dueOn: due.date })
  else if (due.kind === 'promise') goTo('DebtDetail', { debtId: due.id })
  else goTo('Budget', { day: due.date, billId: due.id })
}

/** Draws nothing. While someone is signed in, it schedules their reminders and opens the due that is tapped. */
export function ReminderScheduler () {
  useScheduledReminders()
  useReminderTaps(openDue)
  return null
}
