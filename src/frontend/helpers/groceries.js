// Joins the grocery rules to the record store.
import { groceryLineFor } from '../../shared/grocery/budgetLine.js'
import { indexLists } from '../../shared/grocery/listIndex.js'
import { listFor } from '../../shared/grocery/lists.js'
import { listsAsCounted, withKeptItemsApart } from '../../shared/household/counting.js'
import { cycleOn, kindOfCycle } from '../../shared/periods.js'
import { compareText } from '../../shared/text.js'
import { noteEarlyLists } from './earlyLists.js'
import { openBookOf, ownBookOf, sharedBookOf } from './groceryBooks.js'
import { readActiveMembership } from './household/membership.js'
import { sharedReading } from './store/sharedReading.js'
import { hasPulledOnce } from './store/values.js'

/** The pay cycles that the open book's lists follow. */
export const readListCycles = store => openBookOf(store).payCycles()

const planningKindIn = (book, today) => book.chosenKind() ?? kindOfCycle(cycleOn(book.payCycles(), today))

/** Whether the open book is planned by week, cutoff or month. Until that is chosen it follows the paydays. */
export const readPlanningKind = (store, today) => planningKindIn(openBookOf(store), today)

const readListIndex = sharedReading(
  book => ({
    payCycles: book.payCycles(),
    plans: book.list('groceryPlans'),
    itemsByPlan: book.byPlan('groceryItems'),
    tripsByPlan: book.byPlan('groceryTrips'),
    purchasesByPlan: book.byPlan('groceryPurchases'),
    tabsByPlan: book.tabsByPlan()
  }),
  indexLists
)

export const readListsIn = book => readListIndex(book).all()
export const readGroceryLists = store => readListsIn(openBookOf(store))

function readBothBooks (store) {
  const membership = readActiveMembership(store)
  return { own: readListIndex(ownBookOf(store)), shared: membership && readListIndex(sharedBookOf(store)), membership }
}

/** The lists of both books, oldest first: all that this account knows of prices. */
export const readKnownLists = sharedReading(readBothBooks, ({ own, shared }) => {
  if (!shared) return own.all()
  return [...own.all(), ...shared.all()].sort((left, right) => compareText(left.period.start, right.period.start))
})

/** `read(store, today)` gives the function from any `{ start, end }` to its grocery line. It lasts until groceries change. */
export const readGroceryLineOf = sharedReading(
  (store, today) => ({ ...readBothBooks(store), store, today }),
  ({ own, shared, membership, store, today }) => {
    const isOwnTrip = id => store.get('groceryTrips', id) !== undefined || store.wasDeleted('groceryTrips', id)
    return period => {
      const counted = own.reaching(period).flatMap(withKeptItemsApart)
      if (shared) counted.push(...listsAsCounted(shared.reaching(period), membership, isOwnTrip))
      const line = groceryLineFor(period, counted, today)
      return { ...line, plans: [...new Set(line.plans.map(part => part.partOf ?? part))] }
    }
  }
)

/** An action on one list may also carry items into a list that has not ended. */
function upgradeLists (book, period, today) {
  const lists = readListsIn(book)
  const reachable = new Set([listFor(period, lists), ...lists.filter(list => list.period.end >= today)])
  const changes = [...reachable].flatMap(list => list.upgrade)
  // An automatic write would lose to an earlier delete, and the tick that it stands for would be lost.
  const toStore = changes.map(change => (book.wasDeleted(change.collection, change.id) ? { ...change, automatic: false } : change))
  const saved = book.commit(toStore)
  if (changes.some(change => change.deleted)) saved.forgoUndo()
}

/** @returns {import('../../shared/grocery/listChanges.js').GroceryContext} */
export const contextOf = (book, { store, today, newId }) => ({
  lists: readListsIn(book),
  staples: book.list('groceryStaples'),
  planningKind: planningKindIn(book, today),
  today,
  now: store.now(),
  newId,
  isStored: (collection, id) => book.get(collection, id) !== undefined,
  wasDeleted: book.wasDeleted
})

/** Commits `changesFor(context, period, ...details)` to the open book, and returns `{ undo }`. */
export function changeGroceries (phone, changesFor, period, ...details) {
  const book = openBookOf(phone.store)
  upgradeLists(book, period, phone.today)
  const saved = book.commit(changesFor(contextOf(book, phone), period, ...details))
  if (!hasPulledOnce(phone.store)) noteEarlyLists(phone.store, readListsIn(book), phone.today)
  return saved
}
