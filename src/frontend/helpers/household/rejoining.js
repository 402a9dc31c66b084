// Someone who joins again has the household's items back, so the copies that they left with would count twice.
import { itemChange, itemRemoval } from '../../../shared/grocery/listChanges.js'
import { keyOf } from '../../../shared/grocery/names.js'
import { listPeriodOf, nearestDay, planIdOf } from '../../../shared/grocery/plans.js'
import { resized } from '../../../shared/grocery/pricing.js'
import { quantityIn } from '../../../shared/grocery/remainders.js'
import { priceUnitOf } from '../../../shared/grocery/units.js'
import { originalIdOf } from '../../../shared/household/keeping.js'
import { sumBy } from '../../../shared/money.js'
import { readListsIn } from '../groceries.js'
import { ownBookOf, sharedBookOf } from '../groceryBooks.js'
import { readPayCycles } from '../paydays.js'
import { readActiveMembership } from './membership.js'

/** A copy on days that are past stays, as part of the member's past budget. */
function copiesStillToBuy (store, today) {
  const lastDayOf = ({ keptFrom, planId }, list) => (keptFrom.planId === planId ? keptFrom.end : list.period.end)
  return readListsIn(ownBookOf(store)).flatMap(list => list.waiting.filter(item => item.keptFrom && lastDayOf(item, list) >= today))
}

/** `{ period, rows }` of the same need in the household. It is also known by name, since buying part of an item splits it. */
function findShared (store, copy, today) {
  const lists = readListsIn(sharedBookOf(store)).filter(list => list.period.end >= today)
  const isFromHere = readActiveMembership(store).formerMembers.some(({ id }) => id === copy.keptFrom.membershipId)
  const isOriginal = row => row.id === originalIdOf(copy)
  const isNamesake = row => isFromHere && keyOf(row) === keyOf(copy)
  const list = lists.find(({ items }) => items.some(isOriginal)) ?? lists.find(({ items }) => items.some(isNamesake))
  return list && { period: list.period, rows: list.items.filter(row => isOriginal(row) || isNamesake(row)) }
}

/** How much more than the household the member asked for, if they were the last to set the amount. */
function extraWanted (store, copy, rows) {
  const setAt = store.versionOfField('groceryItems', copy.id, 'quantity')
  const isOutdone = row => priceUnitOf(row.unit) === priceUnitOf(copy.unit) &&
    store.versionOfField('householdItems', row.id, 'quantity') < setAt
  return rows.every(isOutdone) ? copy.quantity - sumBy(rows, row => quantityIn(copy.unit, row)) : 0
}

/** The household's item stands. Only what the member added to its amount while away stays, as an item of their own. */
export function dropCopiesOfSharedItems (store, today) {
  store.commit(copiesStillToBuy(store, today).flatMap(copy => {
    const { period, rows } = findShared(store, copy, today) ?? {}
    if (!rows) return []
    const extra = extraWanted(store, copy, rows)
    if (extra <= 0) return itemRemoval(copy)
    const planId = planIdOf(listPeriodOf(readPayCycles(store), period.kind, nearestDay(period, today)))
    return itemChange(copy, { ...resized(copy, extra), planId, keptFrom: undefined })
  }))
}
