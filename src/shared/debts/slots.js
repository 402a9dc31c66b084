// The days on which a debt's dues fall, and what each is to ask for. Nothing here knows of payments or balances.
import { remembered } from '../cached.js'
import { addMonths, daysBetween, monthOf } from '../calendar.js'
import { groupBy } from '../groups.js'
import { compareText } from '../text.js'
import { followsCurrentRules } from './records.js'
import {
  firstPayableDay, frequencyOf, instalmentOf, listedDuesOf, repeats, scheduledDaysIn, termsApplyOn, termsHistory, termsOn
} from './terms.js'
import { byRecording } from './timeline.js'

export const END_OF_TIME = '2999-12-31'
// A statement's minimum belongs to a due of the terms when one is this near its date.
const NEAR_DAYS = 15

export const latestOf = days => days.reduce((latest, day) => (day > latest ? day : latest), '')
export const byDay = (left, right) => compareText(left.day, right.day)

/**
 * @typedef {object} Slot A due before it falls, when its amount still depends on what will be owed.
 * @property {'due'} kind
 * @property {string} day
 * @property {string} scheduledOn The day that the terms give it, which differs once its date is changed.
 * @property {object} terms
 * @property {number} count How many dues of the terms it stands for: 0 if it only takes in an extended one.
 * @property {number} instalment
 * @property {boolean} asksAll It asks for all that is billed.
 * @property {number} [stated] Its amount, where the borrower or a statement gave one.
 * @property {boolean} fromPay
 * @property {{ to: string, fee: number }} [extended] Where it was moved before it fell.
 */
function slotOf (day, terms, instalment, asksAll = instalment === Infinity) {
  return { kind: 'due', day, scheduledOn: day, terms, count: 1, instalment, asksAll, fromPay: terms.fromPay === true }
}

/** A last date that had already passed when it was entered is due at once, not overdue. */
function listedSlots (history, firstDay) {
  let previous
  return history.flatMap(terms => {
    const dues = listedDuesOf(terms)
    const last = dues.pop()
    const isSameEnd = last && previous?.agreed === last.day
    if (!isSameEnd) previous = last && { agreed: last.day, day: latestOf([last.day, firstDay, terms.since]) }
    const slots = dues.map(({ day, amount }) => slotOf(day, terms, amount))
    if (last) slots.push(slotOf(previous.day, terms, last.amount, true))
    return slots.filter(({ day }) => termsApplyOn(terms, day))
  })
}

function repeatingSlotsIn (month, repeating, firstPayable) {
  const only = repeating.length === 1 ? repeating[0] : undefined
  const isWholeMonth = only && !only.since && !only.replacedOn && month > firstPayable
  if (isWholeMonth) {
    const instalment = instalmentOf(only)
    return scheduledDaysIn(month, only).map(day => slotOf(day, only, instalment))
  }

  const slots = []
  let hasMonthlyDue = false
  for (const terms of repeating) {
    const isMonthly = frequencyOf(terms) === 'month'
    // A new due day starts next month when this month's due has already fallen.
    if (isMonthly && hasMonthlyDue) continue
    const instalment = instalmentOf(terms)
    for (const day of scheduledDaysIn(month, terms)) {
      if (!termsApplyOn(terms, day)) continue
      hasMonthlyDue ||= isMonthly
      if (day >= firstPayable) slots.push(slotOf(day, terms, instalment))
    }
  }
  return slots
}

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

/** A debt's {@link Slot}s, those from before it was added included. */
export function slotsOf (record, { adjustments, statements, dueChanges }) {
  const history = termsHistory(record)
  const repeating = history.filter(repeats)
  const firstPayable = firstPayableDay(record)
  const firstDay = record.behindSince < record.trackedSince ? record.behindSince : record.trackedSince
  const allListed = listedSlots(history, firstDay)
  const lastListed = allListed.at(-1)
  const listed = groupBy(allListed, slot => monthOf(slot.day))

  function agreedIn (month) {
    const slots = repeatingSlotsIn(month, repeating, firstPayable)
    return listed.has(month) ? [...slots, ...listed.get(month)] : slots
  }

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
    if (unusual.has(month) || listed.has(month)) slots = slots.concat(unusual.get(month) ?? []).sort(byDay)
    slots = mergeSameDay(slots)
    return extensions.length > 0 ? slots.map(withExtension) : slots
  }

  const months = new Map()
  const stays = slot => !slot.extended || arrivals.has(slot.day)
  const inMonth = month => months.get(month) ?? remembered(months, month, buildMonth)
  const lastFixedDay = latestOf([...listed.values(), ...unusual.values()].flat().map(({ day }) => day))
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
    return slot?.day ?? firstStayingFrom(to) ?? (lastListed && follow(lastListed.day).to)
  }

  /** The day of the first due from `day` on that no extension has moved away. */
  function firstStayingFrom (day) {
    for (const slot of from(day)) if (stays(slot)) return slot.day
  }

  /** The day of the due for which a statement gives the minimum. */
  const dayOfMinimum = statement => changes.get(minimums.find(({ id }) => id === statement.id)?.dueOn)?.day

  return { firstDay, lastFixedDay, lastDay, inMonth, from, firstStayingFrom, dayNamed, dayOfMinimum, follow }
}
