// The changes to the record store that building a list makes. A `context` is `{ store, today, newId }`, and is only read.
import { summarizePlans } from './budgetLine.js'
import { lineOf, rememberItems } from './memory.js'
import { keyOf } from './names.js'
import { newPlan, planIdOf } from './plans.js'
import { estimateOf, isPriced, oversizeProblem, priceLike, resized } from './pricing.js'
import { MAX_QUANTITY } from './units.js'

export const itemsOf = (store, planId) => store.groups('groceryItems', 'planId').get(planId) ?? []
export const itemChange = ({ id }, data) => ({ collection: 'groceryItems', id, data })
export const itemRemoval = ({ id }) => ({ collection: 'groceryItems', id, deleted: true })

// Folding can lengthen a name, and an id holds 200 characters.
const stapleIdOf = line => Array.from(keyOf(line)).slice(0, 150).join('')

/** The id that any phone gives to a staple or copied item in a plan, so that two phones add it once. */
export const derivedItemId = (planId, line) => `${planId}:${stapleIdOf(line)}`

const rememberedIn = store => rememberItems(summarizePlans({
  plans: store.list('groceryPlans'), itemsByPlan: store.groups('groceryItems', 'planId'), purchasesByPlan: new Map()
}))

/** Adds the lines that are not on the list yet, each at the price last paid. They lose to any real edit on another phone. */
function relist ({ store, newId }, planId, sources, alongside = []) {
  const listed = new Set([...itemsOf(store, planId), ...alongside].map(keyOf))
  const missing = sources.filter(source => !listed.has(keyOf(source)))
  const memory = missing.length > 0 && rememberedIn(store)
  const usedIds = new Set()

  return missing.map(source => {
    const last = source.bought && isPriced(source) ? undefined : memory.get(keyOf(source))
    const data = { planId, ...lineOf(source), ...(last && priceLike(last, source)), bought: false }
    const id = derivedItemId(planId, source)
    const isFree = !usedIds.has(id) && !store.get('groceryItems', id) && !store.wasDeleted('groceryItems', id)
    usedIds.add(id)
    return { collection: 'groceryItems', id: isFree ? id : newId(), data, automatic: isFree }
  })
}

/** Makes a period's plan if it has none, with the staples that are not among the `incoming` lines. */
export function startPlan (context, period, incoming = []) {
  const { store, today } = context
  const id = planIdOf(period)
  if (store.get('groceryPlans', id)) return []
  return [
    { collection: 'groceryPlans', id, data: newPlan(period, today), automatic: !store.wasDeleted('groceryPlans', id) },
    ...relist(context, id, store.list('groceryStaples'), incoming)
  ]
}

export const editPlan = (context, period, data) =>
  [...startPlan(context, period), { collection: 'groceryPlans', id: planIdOf(period), data }]

export const copyItems = (context, period, sources) =>
  [...startPlan(context, period, sources), ...relist(context, planIdOf(period), sources)]

export const addLines = (context, period, lines) => [
  ...startPlan(context, period, lines),
  ...lines.map(line => itemChange({ id: context.newId() }, { planId: planIdOf(period), bought: false, ...line }))
]

/** Changes the quantity of an item or a staple, unless that would take it past a limit. */
export function resize (collection, line, quantity) {
  const data = resized(line, quantity)
  return quantity > MAX_QUANTITY || oversizeProblem({ ...line, ...data }) ? [] : [{ collection, id: line.id, data }]
}

const isSameOffer = (item, line) => keyOf(item) === keyOf(line) && item.unit === line.unit &&
  estimateOf({ ...item, ...resized(item, line.quantity) }) === estimateOf(line)

/** Adding what is already waiting on the list, at the same price, adds to its quantity. */
export function addLine (context, period, line) {
  const same = !line.bought && itemsOf(context.store, planIdOf(period)).find(item => !item.bought && isSameOffer(item, line))
  const grown = same ? resize('groceryItems', same, same.quantity + line.quantity) : []
  return grown.length > 0 ? grown : addLines(context, period, [line])
}

export const stapleChange = item => ({ collection: 'groceryStaples', id: stapleIdOf(item), data: lineOf(item) })
export const stapleRemoval = line => ({ collection: 'groceryStaples', id: stapleIdOf(line), deleted: true })
