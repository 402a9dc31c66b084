import { useEffect, useRef } from 'react'
import { duesToRemind } from '../../shared/reminders/duesToRemind.js'
import { planReminders } from '../../shared/reminders/planReminders.js'
import { clockOffset, currentTime } from '../helpers/clock.js'
import { watchAppState } from '../platform/appState.js'
import { reportCrash } from '../platform/crashReports'
import { clearReminders, listenForTaps, replaceReminders } from '../platform/notifications'
import { useBudgetBook } from './useBudgetLines.js'
import { useDebts } from './useDebts.js'
import { useNotificationPermission } from './useNotificationPermission.js'
import { useProfile } from './useProfile.js'
import { useDebtLogs } from './usePromises.js'
import { useSession } from './useSession.js'
import { useToday } from './useToday.js'

// Long enough for the tap that caused a change to be drawn first.
const REBUILD_AFTER_MS = 400

/** Keeps the phone's pending reminders equal to the plan, through edits, syncs, midnights and reopenings. */
export function useScheduledReminders () {
  const debts = useDebts()
  const book = useBudgetBook()
  const logs = useDebtLogs()
  const today = useToday()
  const { reminderTime } = useProfile().profile
  const { permission } = useNotificationPermission()
  const scheduledPlan = useRef(null)

  useEffect(() => {
    if (!permission) return

    function rebuild () {
      const duesIn = range => duesToRemind(range, { debts, book, logs })
      const planned = permission === 'granted' ? planReminders({ duesIn, reminderTime, now: currentTime() }) : []
      // The phone rings them by its own clock, right or wrong.
      const reminders = planned.map(reminder => ({ ...reminder, at: reminder.at - clockOffset() }))
      const plan = JSON.stringify(reminders)
      if (plan === scheduledPlan.current) return
      scheduledPlan.current = plan
      replaceReminders(reminders).catch(error => {
        scheduledPlan.current = null
        reportCrash(error)
      })
    }

    const timer = setTimeout(rebuild, REBUILD_AFTER_MS)
    // Leaving stops the timer, and by the time of coming back the phone may have dropped what was pending.
    const stopWatchingApp = watchAppState(state => {
      if (state === 'active') scheduledPlan.current = null
      rebuild()
    })
    return () => {
      clearTimeout(timer)
      stopWatchingApp()
    }
  }, [debts, book, logs, today, reminderTime, permission])
}

/** Calls `onTap({ kind, id, date })`, which must keep its identity, when a reminder is tapped. */
export function useReminderTaps (onTap) {
  useEffect(() => listenForTaps(onTap), [onTap])
}

/** Reminders belong to an account, so they go when it signs out or another takes its place. */
export function useClearingReminders () {
  const { status, user } = useSession()
  const userId = user?.id
  const formerUserId = useRef(userId)

  useEffect(() => {
    const accountLeft = formerUserId.current && formerUserId.current !== userId
    formerUserId.current = userId
    if (accountLeft || status === 'signedOut') clearReminders().catch(reportCrash)
  }, [status, userId])
}
