import { useClearingReminders } from '../../hooks/useReminders.js'

/** Draws nothing. It outlives the signed-in app, whose unmounting can also mean only that Android closed it. */
export function ReminderCleaner () {
  useClearingReminders()
  return null
}
