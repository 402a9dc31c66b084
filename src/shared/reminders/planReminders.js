import { addDays, dateAt, dayOf } from '../calendar.js'
import { compareText } from '../text.js'
import { say } from '../words.js'

// iOS keeps only 64 pending notifications.
const MOST_PENDING = 60
// Many dues fill the list from the first few weeks, which saves working out a year of them.
const HORIZONS_IN_DAYS = [35, 366]

// A lock screen on a shared phone shows these, so they name no lender, bill or amount.
const BODY = /* i18n */ { id: 'reminders.body', message: 'Open Ahon to see it.' }
const NOTICES = [
  { daysBefore: 0, title: /* i18n */ { id: 'reminders.today', message: 'You have something due today' } },
  { daysBefore: 1, title: /* i18n */ { id: 'reminders.tomorrow', message: 'You have something due tomorrow' } }
]

/** One notice a day for each debt or bill: where "today" and "tomorrow" meet, as on a daily loan, "today" wins. */
function noticesFor (dues, firstDay, lastDay) {
  const notices = new Map()
  for (const { daysBefore, title } of NOTICES) {
    for (const due of dues) {
      const day = addDays(due.date, -daysBefore)
      const id = `${day}:${due.kind}:${due.id}`
      if (day >= firstDay && day <= lastDay && !notices.has(id)) notices.set(id, { id, day, title, due })
    }
  }
  return [...notices.values()]
}

/**
 * The nearest reminders still to come, as `{ id, at, title, body, due }` with `at` in milliseconds.
 * `duesIn({ start, end })` gives the uncovered `{ kind: 'debt' | 'promise' | 'bill', id, date }` that want one.
 */
export function planReminders ({ duesIn, reminderTime, now }) {
  const today = dayOf(now)
  const firstDay = dateAt(today, reminderTime).getTime() > now ? today : addDays(today, 1)

  let notices
  for (const horizon of HORIZONS_IN_DAYS) {
    const lastDay = addDays(today, horizon)
    notices = noticesFor(duesIn({ start: today, end: addDays(lastDay, 1) }), firstDay, lastDay)
    if (notices.length >= MOST_PENDING) break
  }

  return notices
    .sort((left, right) => compareText(left.id, right.id))
    .slice(0, MOST_PENDING)
    .map(({ id, day, title, due }) =>
      ({ id, at: dateAt(day, reminderTime).getTime(), title: say(title), body: say(BODY), due }))
}
