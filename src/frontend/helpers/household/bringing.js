// Brings what a member had planned into their household. Their trips never come along.
import { addLines, itemChange, itemRemoval, stapleChange } from '../../../shared/grocery/listChanges.js'
import { listFor, periodOfList } from '../../../shared/grocery/lists.js'
import { lineOf } from '../../../shared/grocery/memory.js'
import { matchLines, oneNeedOf } from '../../../shared/grocery/merging.js'
import { keyOf } from '../../../shared/grocery/names.js'
import { listPeriodOf, nearestDay, planIdOf } from '../../../shared/grocery/plans.js'
import { groupBy } from '../../../shared/groups.js'
import { contextOf, readListsIn } from '../groceries.js'
import { ownBookOf, sharedBookOf } from '../groceryBooks.js'
import { readActiveMembership } from './membership.js'

const unendedListsOf = (store, today) => readListsIn(ownBookOf(store)).filter(list => list.period.end >= today)

export const countOwnWaiting = (store, today) => unendedListsOf(store, today).flatMap(list => list.waiting).length

/** Moves `itemsOf(list)` of each list that has not ended. A name that waits on both sides is one need, and stays one row. */
function move (phone, itemsOf, moreChanges = []) {
  const { store, today } = phone
  const book = sharedBookOf(store)
  const context = contextOf(book, phone)
  const cycles = book.payCycles()
  const ownLists = unendedListsOf(store, today)

  function sharedPeriodOf ({ period }) {
    const planId = planIdOf(listPeriodOf(cycles, period.kind, nearestDay(period, today)))
    return periodOfList(cycles, planId)
  }

  const added = [...groupBy(ownLists, sharedPeriodOf)].flatMap(([period, lists]) => {
    const lines = lists.flatMap(itemsOf).map(lineOf)
    const matches = matchLines(listFor(period, context.lists).waiting, lines)
    const merged = matches.flatMap((there, index) => (there ? itemChange(there, oneNeedOf(there, lines[index])) : []))
    const listed = new Set(matches.filter(Boolean).map(keyOf))
    const missing = lines.filter(line => !listed.has(keyOf(line)))
    return [...merged, ...(missing.length > 0 ? addLines(context, period, missing) : [])]
  })
  return book.commit([...added, ...moreChanges], ownLists.flatMap(itemsOf).map(itemRemoval))
}

export const bringWaitingItems = phone => move(phone, list => list.waiting)

/** Fills a new household from its starter's list, staples and way of planning. */
export function furnishHousehold (phone) {
  const { store } = phone
  const own = ownBookOf(store)
  if (own.chosenKind()) sharedBookOf(store).chooseKind(own.chosenKind())
  // Baon may count on days that are past, so it moves only where the budget will go on counting it.
  const movesBaon = readActiveMembership(store).counts === 'all'
  const unbought = list => [...list.waiting, ...list.baon.filter(item => movesBaon && !item.bought)]
  move(phone, unbought, own.list('groceryStaples').map(stapleChange))
  // No Undo is offered for this, so it need not wait to be sent.
  store.outbox.endUndo()
}
