// The days on which a debt's dues fall once statements, changed dues and extensions have moved the agreed ones.
// Nothing here knows of payments or balances.
import { remembered } from '../../cached.js'
import { addMonths, monthOf } from '../../calendar.js'
import { groupBy } from '../../groups.js'
import { END_OF_TIME, latestOf } from '../days.js'
import { repeats, termsHistory } from '../terms.js'
import { agreedSlotsOf } from './agreedSlots.js'
import { changedSlotsOf } from './changedSlots.js'
import { extensionsOf } from './extensions.js'
import { withSlots } from './slot.js'

/**
 * @typedef {object} Slots A debt's {@link Slot}s, those from before it was added included.
 * @property {string} firstDay The day added, or that of the oldest due which had been missed by then.
 * @property {string} lastFixedDay That of the last slot with a date of its own, or ''.
 * @property {string} lastDay No slot is later. For terms that repeat it is END_OF_TIME.
 * @property {(month: string) => Slot[]} inMonth
 * @property {(day: string) => Iterator<Slot>} from
 * @property {(day: string, fits?: (slot: Slot) => boolean) => Slot|undefined} firstFrom
 * @property {(slot: Slot) => boolean} stays Something still falls on its day after all extensions.
 * @property {(day: string) => string|undefined} dayNamed
 * @property {(statement: object) => string|undefined} dayOfMinimum
 * @property {(day: string) => { to: string, fee: number }} follow Where extensions move a due, and for what fees.
 * @returns {Slots}
 */
export function slotsOf (record, sources) {
  const firstDay = record.behindSince < record.trackedSince ? record.behindSince : record.trackedSince
  const agreed = agreedSlotsOf(record, firstDay)
  const { changed, dayOfMinimum } = changedSlotsOf(record, sources, agreed)
  const slotOn = day => agreed.on(day) ?? [...changed.values()].find(slot => slot.day === day)
  const { follow, arrivals, movesAny } = extensionsOf(record, sources, slotOn)

  const unusual = [...changed.values(), ...arrivals.values()]
  const unusualByMonth = groupBy(unusual, slot => monthOf(slot.day))
  const lastTerms = termsHistory(record).at(-1)
  const lastFixedDay = latestOf([...agreed.listed, ...unusual].map(({ day }) => day))
  const lastDay = repeats(lastTerms) ? END_OF_TIME : latestOf([lastFixedDay, lastTerms.since])

  function withExtension (slot) {
    const extended = follow(slot.day)
    return extended.to === slot.day ? slot : { ...slot, extended }
  }

  function buildMonth (month) {
    let slots = agreed.inMonth(month)
    if (changed.size > 0) slots = slots.filter(({ day }) => !changed.has(day))
    slots = withSlots(slots, unusualByMonth.get(month))
    return movesAny ? slots.map(withExtension) : slots
  }

  const months = new Map()
  const inMonth = month => remembered(months, month, buildMonth)
  const stays = slot => !slot.extended || arrivals.has(slot.day)

  function * from (first) {
    for (let month = monthOf(first); month <= monthOf(lastDay); month = addMonths(month, 1)) {
      for (const slot of inMonth(month)) if (slot.day >= first) yield slot
    }
  }

  function firstFrom (day, fits = () => true) {
    for (const slot of from(day)) if (fits(slot)) return slot
  }

  /** The due that a payment means by `day`, even after an extension or a new due day has moved it. */
  function dayNamed (day) {
    if (inMonth(monthOf(day)).some(slot => slot.day === day && stays(slot))) return day
    const { to } = follow(changed.get(day)?.day ?? day)
    const thatMonth = inMonth(monthOf(to)).filter(stays)
    const slot = thatMonth.find(slot => slot.day >= to) ?? thatMonth.at(-1) ?? firstFrom(to, stays)
    return slot?.day ?? follow(agreed.listed.at(-1)?.day).to
  }

  return { firstDay, lastFixedDay, lastDay, inMonth, from, firstFrom, stays, dayNamed, dayOfMinimum, follow }
}
