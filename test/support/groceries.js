// The planner's real rules on a real record store, with the day set by the test.
import { randomUUID } from 'node:crypto'
import { changeGroceries, readGroceryLineOf, readGroceryLists } from '../../src/frontend/helpers/groceries.js'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { statementChange } from '../../src/shared/debts/changes.js'
import { LEDGER_COLLECTIONS, deriveDebt } from '../../src/shared/debts/debt.js'
import { addLines } from '../../src/shared/grocery/listChanges.js'
import { groupByCategory } from '../../src/shared/grocery/listing.js'
import { listFor } from '../../src/shared/grocery/lists.js'
import { buyItem, saveTrip, startTrip } from '../../src/shared/grocery/tripChanges.js'
import { openTripOf } from '../../src/shared/grocery/trips.js'
import { readList } from '../../src/shared/grocery/typing/readList.js'
import { PROFILE_ID } from '../../src/shared/profile/records.js'
import { createDisk } from './phone.js'

export const TAB_OPENING_BALANCE = 50_000

const TAB = {
  lenderName: 'Aling Nena',
  type: 'store_credit',
  originalAmount: TAB_OPENING_BALANCE,
  openingBalance: TAB_OPENING_BALANCE,
  trackedSince: '2026-01-01',
  monthlyRatePct: '0',
  minPayment: 10_000,
  dueDay: 15,
  reminderOn: false
}

export const linesIn = text => readList(text, { memory: new Map(), schoolDays: 10_000 }).readings.map(({ item }) => item)

/** A test moves the day on by setting `shopper.today`. */
export function shopperOn (store, today) {
  const shopper = {
    store,
    today,
    lists: () => readGroceryLists(store),
    list: period => listFor(period, shopper.lists()),
    items: period => groupByCategory(shopper.list(period).items).flatMap(group => group.items),
    names: period => shopper.items(period).map(item => item.name),
    item: (period, name) => shopper.items(period).find(item => item.name === name),
    lastTrip: period => shopper.list(period).trips.at(-1),
    line: period => readGroceryLineOf(store, shopper.today)(period).amount,

    does: (...action) => changeGroceries({ store, today: shopper.today, newId: randomUUID }, ...action),
    adds: (period, lines) => shopper.does(addLines, period, lines),
    types: (period, text) => shopper.adds(period, linesIn(text)),
    goesTo: (period, store) => shopper.does(startTrip, period, { store }),
    ticks: (period, name, details) => shopper.does(buyItem, period, shopper.item(period, name), details),
    buysWaiting: (period, name) => shopper.does(buyItem, period, shopper.list(period).waiting.find(item => item.name === name)),
    finishes: (period, how) => shopper.does(saveTrip, period, openTripOf(shopper.list(period), shopper.today).id, { ...how }),

    isPaid: data => store.commit([{ collection: 'profile', id: PROFILE_ID, data }]),
    opensTab: (id = 'tab') => store.commit([{ collection: 'debts', id, data: TAB }]),
    matchesStatement: balance =>
      store.commit([statementChange(shopper.debt(), { id: randomUUID(), balance, day: shopper.today }, store.now())]),
    debt (id = 'tab') {
      const sources = LEDGER_COLLECTIONS.map(name => [name, store.groups(name, 'debtId').get(id) ?? []])
      return deriveDebt(store.get('debts', id), Object.fromEntries(sources), shopper.today)
    }
  }
  return shopper
}

/** A shopper who is paid on the 15th and 30th, and has a tab. Each reading of the clock is a second after the last. */
export async function openShopper (today) {
  let seconds = 0
  const clock = () => Date.parse(`${shopper.today}T04:00:00Z`) + 1000 * seconds++
  const shopper = shopperOn(await openRecordStore({ storage: createDisk().open(), newId: randomUUID, clock }), today)
  shopper.isPaid({ payFrequency: 'semimonthly' })
  shopper.opensTab()
  return shopper
}
