import { byDay } from '../days.js'
import { termsOn } from '../terms.js'

/**
 * @typedef {object} Slot A due before it falls, when its amount still depends on what will be owed.
 * @property {'due'} kind
 * @property {string} day
 * @property {string} scheduledOn The day that the terms give it, which differs once its date is changed.
 * @property {object} terms
 * @property {number} count How many dues of the terms it stands for.
 * @property {number} instalment
 * @property {boolean} asksAll It asks for all that is billed.
 * @property {number} [stated] Its amount, where the borrower or a statement gave one.
 * @property {boolean} fromPay
 * @property {{ to: string, fee: number }} [extended] Where it was moved before it fell.
 */
export function slotOf (day, terms, instalment, asksAll = instalment === Infinity) {
  return { kind: 'due', day, scheduledOn: day, terms, count: 1, instalment, asksAll, fromPay: terms.fromPay === true }
}

/** A slot on a day that an extension or a statement names, where the terms themselves ask for nothing. */
export const emptySlotOn = (record, day) => ({ ...slotOf(day, termsOn(record, day), 0), count: 0 })

function joined (first, second) {
  const isStated = first.stated !== undefined || second.stated !== undefined
  return {
    ...first,
    count: first.count + second.count,
    instalment: first.instalment + second.instalment,
    asksAll: first.asksAll || second.asksAll,
    stated: isStated ? (first.stated ?? first.instalment) + (second.stated ?? second.instalment) : undefined
  }
}

/** Adds the next of `slots`. Two dues on one day, as the 30th and 31st are in February, are one due of both amounts. */
export function addSlot (slots, slot) {
  const last = slots.length - 1
  if (last >= 0 && slots[last].day === slot.day) slots[last] = joined(slots[last], slot)
  else slots.push(slot)
}

/** A month's `slots` with any `others` among them, in order. */
export function withSlots (slots, others) {
  if (!others) return slots
  const all = []
  for (const slot of [...slots, ...others].sort(byDay)) addSlot(all, slot)
  return all
}
