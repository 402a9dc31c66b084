// A change of paydays, and what it does to the lines that come with each payday.
import { addDays } from '../calendar.js'
import { scaleMoney } from '../money.js'
import { cycleOn, paydaysAround, periodOf } from '../periods.js'
import { profileChangeFor } from '../profile/payCycleForm.js'
import { reviseLine } from './lineChanges.js'
import { isPayday, paydayTiming, repeatOnPaydays } from './paydayLines.js'
import { daysOf } from './repeats.js'

const TIMES_A_YEAR = { day: 365, week: 52, twoWeeks: 26, cutoff: 24, month: 12 }
const TWO_MONTHS = 62

/**
 * The paydays on which `cycle` may start: `{ latest, next, later }`. `latest` is there only while it lies in the
 * running period, so that no earlier period changes.
 */
export function startDaysFor (cycle, payCycles, today) {
  const [latest, next] = paydaysAround(cycle, addDays(today, -1))
  return { ...(latest >= periodOf(payCycles, today).start && { latest }), next, later: paydaysAround(cycle, next)[1] }
}

function hasSamePaydays (cycle, other) {
  const sameDays = String(cycle.days) === String(other.days) && cycle.weekday === other.weekday
  const sameKind = cycle.every === other.every && Boolean(cycle.varies) === Boolean(other.varies)
  return sameKind && sameDays && (!cycle.on || isPayday(other, cycle.on))
}

/** A cycle chosen without sight of `payCycles`, with a start that is not past. Undefined if it tells nothing new. */
export function asChangeTo (payCycles, cycle, today) {
  if ([cycleOn(payCycles, today), payCycles.at(-1)].some(known => hasSamePaydays(cycle, known))) return undefined
  return cycle.from >= today ? cycle : { ...cycle, from: startDaysFor(cycle, payCycles, today).next }
}

/** A line's terms on `day`, or its first ones if it starts later. Undefined once it has ended. */
function termsOn ({ line, revisions }, day) {
  const started = revisions.filter(({ on }) => on <= day)
  if (started.length === 0) return line
  return started.reduce((latest, revision) => (revision.on > latest.on ? revision : latest)).terms
}

/** Pay that falls on the former paydays, and whatever comes once a cutoff. A bill keeps its own due dates. */
function comesWithPayday (terms, former, cycle) {
  if (terms.isBill) return false
  if (terms.repeat === 'cutoff') return former.every === 'halfMonth' || cycle.every === 'halfMonth'
  if (terms.repeat !== repeatOnPaydays(former, terms.category)) return false
  if (terms.category !== 'income' && terms.repeat !== 'twoWeeks') return false
  const [next] = daysOf(terms, { start: cycle.from, end: addDays(cycle.from, TWO_MONTHS) })
  return terms.repeat === 'day' || (next !== undefined && isPayday(former, next))
}

/** The same money in a year, to the peso. */
function amountAtNewPace ({ amount, repeat }, newRepeat) {
  if (repeat === newRepeat) return amount
  return Math.max(1, scaleMoney(amount, TIMES_A_YEAR[repeat], TIMES_A_YEAR[newRepeat] * 100)) * 100
}

function moveOf (history, former, cycle) {
  const before = termsOn(history, cycle.from)
  if (!before || !comesWithPayday(before, former, cycle)) return undefined
  const date = before.date > cycle.from ? paydaysAround(cycle, before.date)[0] : cycle.from
  const timing = paydayTiming(cycle, before.category, date)
  return {
    before,
    after: { ...before, ...timing, amount: amountAtNewPace(before, timing.repeat) },
    follows: before.repeat === 'cutoff' && timing.repeat === 'cutoff'
  }
}

/** Whether a revision with these terms is one that starting `cycle` made. */
const isMovedTo = (terms, cycle) =>
  !terms.isBill && terms.date === cycle.from && terms.repeat === repeatOnPaydays(cycle, terms.category)

/**
 * What starting `cycle` on its `from` would do. A change that has not started yet is called off by this one.
 * - `toConfirm`: the lines whose new amount is only a suggestion, as `{ lineId, before, after }`.
 * - `changes(amounts)`: the store changes, the profile's first, given the confirmed amounts by line id.
 */
export function planPayCycle (cycle, { payCycles, book, today }) {
  const isCalledOff = ({ from }) => from > today || from >= cycle.from
  const calledOffDays = payCycles.filter(isCalledOff).map(({ from }) => from)
  const kept = payCycles.filter(other => !isCalledOff(other))
  const former = cycleOn(kept, cycle.from)
  const isNew = !hasSamePaydays(cycle, former)

  const isUndone = ({ on, terms }) => terms && calledOffDays.includes(on) && isMovedTo(terms, cycleOn(payCycles, on))
  const lines = book.lines.filter(({ repeat }) => repeat !== 'once').map(line => {
    const revisions = book.revisions.get(line.id) ?? []
    const undone = revisions.filter(isUndone)
    const history = { line, revisions: revisions.filter(revision => !undone.includes(revision)) }
    return { lineId: line.id, history, undone, ...(isNew && moveOf(history, former, cycle)) }
  })

  function changesOf ({ lineId, history, undone, before, after }, amounts) {
    const confirmed = after && { ...after, amount: amounts[lineId] ?? after.amount }
    const moved = confirmed ? reviseLine(history, { from: cycle.from, before, after: confirmed }) : []
    const removed = undone.filter(({ id }) => !moved.some(change => change.id === id))
    return [...removed.map(({ id }) => ({ collection: 'budgetRevisions', id, deleted: true })), ...moved]
  }

  const profileChange = profileChangeFor(isNew ? [...kept, cycle] : kept)
  return {
    toConfirm: lines.filter(({ after, follows }) => after && !follows),
    changes: (amounts = {}) => [profileChange, ...lines.flatMap(line => changesOf(line, amounts))]
  }
}
