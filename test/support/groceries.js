// The planner's real rules on a real record store, with the day set by the test.
import { randomUUID } from 'node:crypto'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { LEDGER_COLLECTIONS, deriveDebt } from '../../src/shared/debts/debt.js'
import { groceryLineFor, summarizePlans } from '../../src/shared/grocery/budgetLine.js'
import { groupByCategory } from '../../src/shared/grocery/listing.js'
import { addLines, itemChange, itemsOf } from '../../src/shared/grocery/listChanges.js'
import { planIdOf } from '../../src/shared/grocery/plans.js'
import { readList } from '../../src/shared/grocery/typing/readList.js'
import { debtEntity } from './debtBook.js'
import { createDisk } from './phone.js'

export function shopperOn (store, today) {
  const summaries = () => summarizePlans({
    plans: store.list('groceryPlans'),
    itemsByPlan: store.groups('groceryItems', 'planId'),
    purchasesByPlan: store.groups('adjustments', 'groceryPlanId')
  })
  const shopper = {
    store,
    summaries,
    does: (changesFor, ...details) => store.commit(changesFor({ store, today, newId: randomUUID }, ...details)),
    types: (period, text) =>
      shopper.does(addLines, period, readList(text, { memory: new Map(), schoolDays: 10_000 }).readings.map(({ item }) => item)),
    items: period => groupByCategory(itemsOf(store, planIdOf(period))).flatMap(group => group.items),
    names: period => shopper.items(period).map(item => item.name),
    item: (period, name) => shopper.items(period).find(item => item.name === name),
    ticks: (period, name, fields) => store.commit([itemChange(shopper.item(period, name), { bought: true, ...fields })]),
    line: period => groceryLineFor(period, summaries()).amount,
    opensTab (id = 'tab') {
      store.commit([{ collection: 'debts', id, data: debtEntity({ type: 'store_credit', originalAmount: 50_000, trackedSince: '2026-01-01' }) }])
    },
    debt (id = 'tab') {
      const sources = LEDGER_COLLECTIONS.map(name => [name, store.groups(name, 'debtId').get(id) ?? []])
      return deriveDebt(store.get('debts', id), Object.fromEntries(sources), today)
    }
  }
  return shopper
}

export const openShopper = async today => shopperOn(await openRecordStore({ storage: createDisk().open(), newId: randomUUID }), today)
