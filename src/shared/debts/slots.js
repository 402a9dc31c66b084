// The days on which a debt's dues fall once statements, changed dues and extensions have moved the agreed ones.
// Nothing here knows of payments or balances.
import { remembered } from '../cached.js'
import { addMonths, daysBetween, monthOf } from '../calendar.js'
import { groupBy } from '../groups.js'
import { agreedSlotsOf, slotOf } from './agreedSlots.js'
import { END_OF_TIME, byDay, latestOf } from './days.js'
import { followsCurrentRules } from './records.js'
import { frequencyOf, repeats, termsHistory, termsOn } from './terms.js'
import { byRecording } from './timeline.js'

// A statement's minimum belongs to a due of the terms when one is this near its date.
const NEAR_DAYS = 15

const sharesDayWithNext = (slot, index, slots) => slot.day === slots[index + 1]?.day

/** Two dues on one day, as the 30th and 31st are in February, are one due of both amounts. */
function mergeSameDay (slots) {
  if (!slots.some(sharesDayWithNext)) return slots
  const merged = []
  for (const slot of slots) {
    const last = merged[merged.length - 1]
    if (last?.day !== slot.day) {
      merged.push(slot)
      continue
    }
    const isStated = last.stated !== undefined || slot.stated !== undefined
    merged[merged.length - 1] = {
      ...last,
      count: last.count + slot.count,
      instalment: last.instalment + slot.instalment,
      asksAll: last.asksAll || slot.asksAll,
      stated: isStated ? (last.stated ?? last.instalment) + (slot.stated ?? slot.instalment) : undefined
    }
  }
  return merged
}

/** An extension agreed once its due had fallen moves the due only then, so whatever was late stays late. */
export const movesFallenDue = (extension, { trackedSince }) => followsCurrentRules(extension) &&
  extension.day >= trackedSince && extension.day >= extension.dueOn && extension.day < extension.movedTo

/** Follows a due through the extensions that were agreed before it fell, starting after the extension `after`. */
function extensionChain (record, extensions) {
  const beforeFalling = groupBy(extensions.filter(extension => !movesFallenDue(extension, record)), ({ dueOn }) => dueOn)
  return function follow (day, after) {
    const next = beforeFalling.get(day)?.find(extension => !after || byRecording(after, extension) < 0)
    if (!next) return { to: day, fee: 0 }
    const { to, fee } = follow(next.movedTo, next)
    return { to, fee: fee + next.amount }
  }
}

/** A statement's minimum as a change to the due that it is for. */
function changeByStatement (statement, agreedIn) {
  const { day, minimum, minimumDueOn } = statement
  const month = monthOf(minimumDueOn ?? day)
  const around = [-1, 0, 1].flatMap(count => agreedIn(addMonths(month, count))).map(slot => slot.day).sort()
  const distanceTo = due => Math.abs(daysBetween(due, minimumDueOn))
  const nearestFirst = (left, right) => distanceTo(left) - distanceTo(right)
  const [dueOn = minimumDueOn] = minimumDueOn
    ? around.filter(due => due >= day && distanceTo(due) <= NEAR_DAYS).sort(nearestFirst)
    : around.filter(due => due > day)
  return { ...statement, dueOn, amount: minimum, movedTo: minimumDueOn }
}

/**
 * @typedef {object} Slots A debt's {@link Slot}s, those from before it was added included.
 * @property {string} firstDay The day added, or that of the oldest due which had been missed by then.
 * @property {string} lastFixedDay That of the last slot with a date of its own, or ''.
 * @property {string} lastDay No slot is later. For terms that repeat it is END_OF_TIME.
 * @property {(month: string) => Slot[]} inMonth
 * @property {(day: string) => Iterator<Slot>} from
 * @property {(day: string) => { to: string, fee: number }} follow Where extensions move a due, and for what fees.
 * @returns {Slots}
 */
export function slotsOf (record, { adjustments, statements, dueChanges }) {
  const history = termsHistory(record)
  const firstDay = record.behindSince < record.trackedSince ? record.behindSince : record.trackedSince
  const { listed, agreedIn } = agreedSlotsOf(record, firstDay)

  const minimums = statements.filter(({ minimum }) => minimum !== undefined)
    .map(statement => changeByStatement(statement, agreedIn)).filter(({ dueOn }) => dueOn)
  const changes = new Map()
  for (const { dueOn, amount, movedTo, notDeducted } of [...minimums, ...dueChanges].sort(byRecording)) {
    const earlier = changes.get(dueOn)
    changes.set(dueOn, { dueOn, day: movedTo ?? earlier?.day ?? dueOn, stated: amount ?? earlier?.stated, notDeducted })
  }

  function changedSlots ({ dueOn, day, stated, notDeducted }) {
    const [agreed] = mergeSameDay(agreedIn(monthOf(dueOn)).filter(slot => slot.day === dueOn))
    // A statement may ask for a minimum on a day of its own. Any other change lapses with its due.
    if (!agreed && !minimums.some(minimum => minimum.dueOn === dueOn)) return []
    const slot = agreed ?? { ...slotOf(dueOn, termsOn(record, dueOn), 0), count: 0 }
    return [{ ...slot, day, stated, fromPay: slot.fromPay && !notDeducted }]
  }

  const extensions = adjustments.filter(({ kind }) => kind === 'extension').sort(byRecording)
  const follow = extensionChain(record, extensions)
  const changed = [...changes.values()].flatMap(changedSlots)

  /** An extension lapses with its due, as when new terms replace that. */
  function arrivalOf (extension) {
    const { to } = follow(extension.movedTo, extension)
    const due = [...agreedIn(monthOf(extension.dueOn)), ...changed].find(({ day }) => day === extension.dueOn)
    const isReplaced = due && frequencyOf(due.terms) === 'once' && frequencyOf(termsOn(record, to)) !== 'once'
    return (due || movesFallenDue(extension, record)) && !isReplaced ? [to] : []
  }

  const arrivals = new Set(extensions.flatMap(arrivalOf))
  const arrivalSlots = [...arrivals].map(day => ({ ...slotOf(day, termsOn(record, day), 0), count: 0 }))
  const unusual = groupBy([...changed, ...arrivalSlots], slot => monthOf(slot.day))

  function withExtension (slot) {
    const extended = follow(slot.day)
    return extended.to === slot.day ? slot : { ...slot, extended }
  }

  function buildMonth (month) {
    let slots = agreedIn(month)
    if (changes.size > 0) slots = slots.filter(({ day }) => !changes.has(day))
    if (unusual.has(month)) slots = [...slots, ...unusual.get(month)].sort(byDay)
    slots = mergeSameDay(slots)
    return extensions.length > 0 ? slots.map(withExtension) : slots
  }

  const months = new Map()
  const stays = slot => !slot.extended || arrivals.has(slot.day)
  const inMonth = month => remembered(months, month, buildMonth)
  const lastFixedDay = latestOf([...listed, ...changed, ...arrivalSlots].map(({ day }) => day))
  const lastDay = repeats(history.at(-1)) ? END_OF_TIME : latestOf([lastFixedDay, history.at(-1).since])

  function * from (first) {
    for (let month = monthOf(first); month <= monthOf(lastDay); month = addMonths(month, 1)) {
      for (const slot of inMonth(month)) if (slot.day >= first) yield slot
    }
  }

  /** The due that a payment means by `day`, even after an extension or a new due day has moved it. */
  function dayNamed (day) {
    if (inMonth(monthOf(day)).some(slot => slot.day === day && stays(slot))) return day
    const { to } = follow(changes.get(day)?.day ?? day)
    const near = inMonth(monthOf(to)).filter(stays)
    const slot = near.find(slot => slot.day >= to) ?? near.at(-1)
    return slot?.day ?? firstStayingFrom(to) ?? follow(listed.at(-1)?.day).to
  }

  /** The day of the first due from `day` on that no extension has moved away. */
  function firstStayingFrom (day) {
    for (const slot of from(day)) if (stays(slot)) return slot.day
  }

  /** The day of the due for which a statement gives the minimum. */
  const dayOfMinimum = statement => changes.get(minimums.find(({ id }) => id === statement.id)?.dueOn)?.day

  return { firstDay, lastFixedDay, lastDay, inMonth, from, firstStayingFrom, dayNamed, dayOfMinimum, follow }
}
