// Which payment covers which due. The ledger walks a debt's history once and tells the book each event in turn.
import { addDays, monthOf } from '../calendar.js'
import { MAX_CENTAVOS } from '../money.js'
import { monthlyInterest } from './rate.js'
import { frequencyOf } from './terms.js'

const NOTHING_AHEAD = { paid: 0, interestBase: 0 }

/** A slot as a due: it asks for no more than was owed, beyond earlier dues, before its own payments. */
export function dueFrom ({ day, instalment }, owedBeyondArrears, { paid, lastPaidOn }) {
  const amount = Math.min(instalment, Math.max(0, owedBeyondArrears) + paid)
  const left = Math.max(0, amount - paid)
  return { day, amount, paid, left, coveredOn: left === 0 ? lastPaidOn : undefined }
}

export function openDueBook (record, schedule) {
  /** Dues whose day has come, by day. */
  const fallen = new Map()
  /** What was paid early towards dues still to come, by day. */
  const ahead = new Map()
  /** Fallen dues with something left, oldest first, and the sum of what is left. */
  let unpaid = []
  let arrears = 0
  let searchFrom = record.trackedSince
  let oneOff

  const paidAhead = day => ahead.get(day) ?? NOTHING_AHEAD

  /** A month's interest on what was owed before its due's early payments. It never takes a debt past the largest amount. */
  function interestOn (owed, { ratePct, dueOn }) {
    if (owed <= 0 || owed >= MAX_CENTAVOS) return 0
    return Math.min(monthlyInterest(owed + paidAhead(dueOn).interestBase, ratePct), MAX_CENTAVOS - owed)
  }

  function reduce (due, amount, day) {
    const taken = Math.min(amount, due.left)
    due.left -= taken
    arrears -= taken
    if (taken > 0 && due.left === 0) {
      due.coveredOn ??= day
      unpaid.splice(unpaid.indexOf(due), 1)
    }
    return taken
  }

  function cover (due, amount, day) {
    const taken = reduce(due, amount, day)
    due.paid += taken
    return taken
  }

  function nextUncoveredSlot () {
    for (const slot of schedule.slotsFrom(searchFrom)) {
      if (!fallen.has(slot.day) && paidAhead(slot.day).paid < slot.instalment) {
        searchFrom = slot.day
        return slot
      }
    }
  }

  function slotFor (dueOn, paidOn) {
    if (dueOn) return schedule.slotNamed(dueOn)
    if (paidOn >= record.trackedSince) return unpaid[0] ?? nextUncoveredSlot()
    const isMonthly = frequencyOf(record.earlierTerms?.[0] ?? record) === 'month'
    return schedule.slotsFrom(isMonthly ? `${monthOf(paidOn)}-01` : paidOn).next().value
  }

  /** Returns the due that the payment names and, unless it was only extra, whether it was on time. */
  function pay ({ amount, dueOn, alreadyCounted }, paidOn, balance) {
    const slot = slotFor(dueOn, paidOn)
    const due = slot && fallen.get(slot.day)
    const isAhead = slot && !due && slot.day >= record.trackedSince
    const early = isAhead && paidAhead(slot.day)

    let surplus = amount
    if (due) surplus -= cover(due, amount, paidOn)
    if (isAhead) surplus -= Math.min(amount, dueFrom(slot, balance - arrears, early).left)
    const isExtra = !slot || (due !== undefined && surplus === amount)

    let toOverdue = 0
    while (surplus > toOverdue && unpaid[0]?.day <= paidOn) toOverdue += cover(unpaid[0], surplus - toOverdue, paidOn)

    const kept = amount - toOverdue
    // Noting a payment that a balance already holds must not raise the interest on that balance.
    const stillCharged = alreadyCounted ? 0 : kept
    if (isAhead) ahead.set(slot.day, { paid: early.paid + kept, interestBase: early.interestBase + stillCharged, lastPaidOn: paidOn })
    return isExtra ? {} : { dueOn: slot.day, onTime: paidOn <= slot.day }
  }

  function fall (slot, balance) {
    const due = dueFrom(slot, balance - arrears, paidAhead(slot.day))
    fallen.set(due.day, due)
    if (due.left > 0) unpaid.push(due)
    arrears += due.left
    if (slot.once) oneOff = { due, replacedOn: slot.replacedOn }
    if (searchFrom <= due.day) searchFrom = addDays(due.day, 1)
  }

  /** New terms take over what is left of a one-off due, which stays late. */
  function reach (day) {
    if (!(oneOff?.replacedOn <= day)) return
    reduce(oneOff.due, Infinity, undefined)
    oneOff = undefined
  }

  /** Keeps what is left of the dues within the balance. A one-off due is always the whole of it, so it `rises` with a charge. */
  function fit (balance, day) {
    const owed = Math.max(0, balance)
    while (arrears > owed) reduce(unpaid.at(-1), arrears - owed, day)
    if (oneOff && arrears < owed) {
      if (oneOff.due.left === 0) unpaid = [...unpaid, oneOff.due]
      oneOff.due.left += owed - arrears
      oneOff.due.rises ??= []
      oneOff.due.rises.push({ day, amount: owed - arrears })
      arrears = owed
    }
    // What cleared the debt earns no interest if a later charge reopens it.
    if (owed === 0) ahead.forEach(early => { early.interestBase = 0 })
  }

  return { fallen, ahead, paidAhead, interestOn, pay, fall, reach, fit }
}
