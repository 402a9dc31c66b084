// The changes to the record store that building a list makes.
import { groupBy } from '../groups.js'
import { nextPeriod, periodOf } from '../periods.js'
import { schoolDaysIn } from './baon.js'
import { listFor } from './lists.js'
import { lineOf, rememberItems } from './memory.js'
import { linesMissingFrom, matchLines, mergedInto, oneNeedOf } from './merging.js'
import { keyOf } from './names.js'
import { newPlan, overlaps, planIdOf } from './plans.js'
import { costOf, estimateOf, isPriced, oversizeProblem, priceLike, resized } from './pricing.js'
import { amountsCompare, restOf, splitItem } from './remainders.js'
import { recordTrip } from './tripChanges.js'
import { purchaseIdOf } from './trips.js'
import { MAX_QUANTITY, isDaily } from './units.js'

/**
 * @typedef {object} GroceryContext What an action is worked out from.
 * @property {List[]} lists
 * @property {object[]} staples
 * @property {string} planningKind Whether the borrower plans by week, cutoff or month.
 * @property {string} today
 * @property {number} now In milliseconds.
 * @property {() => string} newId
 * @property {(collection: string, id: string) => boolean} isStored
 * @property {(collection: string, id: string) => boolean} wasDeleted
 */

export const itemChange = ({ id }, data) => ({ collection: 'groceryItems', id, data })
export const itemRemoval = ({ id }) => ({ collection: 'groceryItems', id, deleted: true })
const itemCreation = (id, period, line) => itemChange({ id }, { planId: planIdOf(period), bought: false, ...line })

// Folding can lengthen a name, and an id holds 200 characters.
const stapleIdOf = line => Array.from(keyOf(line)).slice(0, 150).join('')

/** A line as it joins another list: at the price last paid, and baon for that list's school days. */
function relisted (source, period, memory) {
  const last = source.bought && isPriced(source) ? undefined : memory.get(keyOf(source))
  const line = { ...lineOf(source), ...(last && priceLike(last, source)) }
  return isDaily(line) && schoolDaysIn(period) > 0 ? { ...line, ...resized(line, schoolDaysIn(period)) } : line
}

/** Adds the lines that are not on the list yet, under ids that any phone would give them, so two phones add them once. */
function relist (context, period, sources, alongside = []) {
  const missing = linesMissingFrom([...listFor(period, context.lists).items, ...alongside], sources)
  const memory = missing.length > 0 && rememberItems(context.lists)
  const usedIds = new Set()

  return missing.map(source => {
    const id = `${planIdOf(period)}:${stapleIdOf(source)}`
    const isFree = !usedIds.has(id) && !context.isStored('groceryItems', id) && !context.wasDeleted('groceryItems', id)
    usedIds.add(id)
    // Being automatic, it loses to any real edit on another phone.
    return { ...itemCreation(isFree ? id : context.newId(), period, relisted(source, period, memory)), automatic: isFree }
  })
}

/** Staples join only the kind of list that the borrower plans by, and not when another list has them for those days. */
function joiningStaples (context, period, incoming) {
  if (period.kind !== context.planningKind) return []
  const sameDays = context.lists.filter(list => overlaps(list.period, period)).flatMap(list => list.items)
  return relist(context, period, context.staples, [...sameDays, ...incoming])
}

/** Makes a period's plan if it has none, with the staples that are not among the `incoming` lines. */
function startPlan (context, period, incoming = []) {
  const id = planIdOf(period)
  if (context.isStored('groceryPlans', id)) return []
  // A list that a change of paydays moved here brings its limit.
  const data = { ...newPlan(period), limit: listFor(period, context.lists).limit }
  return [
    { collection: 'groceryPlans', id, data, automatic: !context.wasDeleted('groceryPlans', id) },
    ...joiningStaples(context, period, incoming)
  ]
}

export const setLimit = (context, period, limit) =>
  [...startPlan(context, period), { collection: 'groceryPlans', id: planIdOf(period), data: { limit } }]

export const copyItems = (context, period, sources) =>
  [...startPlan(context, period, sources), ...relist(context, period, sources)]

export const createItem = (context, period, id, line) =>
  [...startPlan(context, period, [line]), itemCreation(id, period, line)]

/** Changes the quantity of an item or a staple, unless that would take it past a limit. */
export function resize (collection, line, quantity) {
  const data = resized(line, quantity)
  return quantity > MAX_QUANTITY || oversizeProblem({ ...line, ...data }) ? [] : [{ collection, id: line.id, data }]
}

const isSameOffer = (item, line) => keyOf(item) === keyOf(line) && item.unit === line.unit &&
  estimateOf({ ...item, ...resized(item, line.quantity) }) === estimateOf(line)

/** Adding what is already waiting on the list, at the same price, adds to its quantity. */
export function addLine (context, period, line) {
  if (line.bought !== undefined || isDaily(line)) return addLines(context, period, [line])
  const same = listFor(period, context.lists).waiting.find(item => isSameOffer(item, line))
  const grown = same ? resize('groceryItems', same, same.quantity + line.quantity) : []
  return grown.length > 0 ? grown : createItem(context, period, context.newId(), line)
}

/** Adds pasted lines, merged by name with what is there. Those that arrive ticked make one trip of their own. */
export function addLines (context, period, lines) {
  const matches = matchLines(listFor(period, context.lists).items, lines)
  const changes = startPlan(context, period, lines)
  const ticked = []

  lines.forEach((line, index) => {
    const match = matches[index]
    if (match?.purchaseId) return
    const id = match?.id ?? context.newId()
    const { bought = false, paid, paidFor, ...planned } = line
    const tick = bought && isDaily(line) && { bought, paid, paidFor }
    const merged = match && mergedInto(match, line)
    changes.push(match ? itemChange(match, { ...merged, ...tick }) : itemCreation(id, period, { ...planned, ...tick }))
    if (bought && !isDaily(line)) ticked.push({ ...line, ...merged, id })
  })
  const trips = [...groupBy(ticked, line => line.store)].flatMap(([store, items]) =>
    recordTrip(context, period, { store, items }))
  return [...changes, ...trips]
}

/** ₱55 worth of rice is not the 10 kilos on the list. */
const standsFor = (line, item) => amountsCompare(line, item) || !isPriced(line) || costOf(line) >= estimateOf(item) / 2

/** Something bought without a plan. A line that is waiting on the list ticks that item, or it would count twice. */
export function buyUnplanned (context, period, { lines, id: tripId = context.newId(), ...trip }) {
  const matches = matchLines(listFor(period, context.lists).waiting, lines)
  const splits = []
  const items = lines.map((line, index) => {
    const item = matches[index]
    if (!item || !standsFor(line, item)) return { ...line, id: context.newId() }
    const rest = restOf(item, line)
    if (rest) splits.push(...splitItem(item, rest, context.newId(), purchaseIdOf(tripId, item.id)))
    return { ...line, id: item.id }
  })
  return [...recordTrip(context, period, { ...trip, id: tripId, items }), ...splits]
}

/** The list that takes what is carried over: the next one, or today's if that is already past. */
const periodToCarryInto = (period, today) => (period.end < today ? periodOf(period.cycles, today) : nextPeriod(period))

const carriedInto = (there, item) => [itemRemoval(item), itemChange(there, oneNeedOf(there, item))]

/** Moves the records themselves, so that no sync can leave an item counted in two lists. */
export function carryOver (context, period, items) {
  if (items.length === 0) return []
  const next = periodToCarryInto(period, context.today)
  const matches = matchLines(listFor(next, context.lists).waiting, items.map(lineOf))
  const moved = item => itemChange(item, { planId: planIdOf(next), carriedOver: true, dropped: undefined })
  return [
    ...startPlan(context, next, items),
    ...items.flatMap((item, index) => (matches[index] ? carriedInto(matches[index], item) : [moved(item)]))
  ]
}

/** They stay on their list, where they count for nothing and can be copied from. */
export const dropItems = (items, dropped = true) => items.map(item => itemChange(item, { dropped: dropped || undefined }))

export const stapleChange = item => ({ collection: 'groceryStaples', id: stapleIdOf(item), data: lineOf(item) })
export const stapleRemoval = ({ id }) => ({ collection: 'groceryStaples', id, deleted: true })
