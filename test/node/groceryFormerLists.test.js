// The sample holds lists that version 1.0 stored, with the figures that it showed for them.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { priceTrend } from '../../src/shared/grocery/priceHistory.js'
import { deleteTrip, saveTrip, unbuyItem } from '../../src/shared/grocery/tripChanges.js'
import { periodOf } from '../../src/shared/periods.js'
import { shopperOn } from '../support/groceries.js'
import { createDisk } from '../support/phone.js'

const { records, today, ...shown } = JSON.parse(readFileSync(new URL('../samples/groceries-1.0.json', import.meta.url)))
const ON_TAB = periodOf('cutoff', '2026-09-15')

async function openFormerPhone () {
  const disk = createDisk(records.map(record => [`${record.collection}/${record.id}`, JSON.stringify(record)]))
  return shopperOn(await openRecordStore({ storage: disk.open(), newId: randomUUID }), today)
}

const figuresOf = shopper => ({
  balance: shopper.debt().balance,
  lists: shopper.lists().map(({ id, total, spent, toBuy, onDebt }) => ({ id, total, spent, toBuy, onDebt }))
    .sort((left, right) => left.id.localeCompare(right.id)),
  lines: shown.lines.map(({ start }) => ({ start, amount: shopper.line(periodOf('cutoff', start)) })),
  purchases: shopper.store.list('adjustments').map(({ id, amount, day }) => ({ id, amount, day }))
})

test('lists from 1.0 open with the same totals, grocery lines and purchases on the tab, and opening writes nothing', async () => {
  const shopper = await openFormerPhone()
  assert.deepEqual(figuresOf(shopper), shown)
  assert.equal(shopper.store.status.get().waiting, 0)
})

test('they keep those figures once they are stored as trips', async () => {
  const shopper = await openFormerPhone()
  for (const { period } of shopper.lists()) shopper.does(() => [], period)
  assert.deepEqual(shopper.lists().flatMap(list => list.upgrade), [])
  assert.deepEqual(figuresOf(shopper), shown)
})

test('a shopping date outside its list’s days counts in the period that holds it', async () => {
  const shopper = await openFormerPhone()
  const earlier = periodOf('cutoff', '2025-03-20')
  const { id, spent, onDebt } = shopper.lists().find(list => list.spent > list.onDebt && list.baon.length === 0)
  shopper.store.commit([{ collection: 'groceryPlans', id, data: { shoppingDate: earlier.start } }])
  assert.equal(shopper.line(earlier), spent - onDebt)
})

test('their ticked prices are remembered, each at its item’s store', async () => {
  const { all } = priceTrend({ name: 'baboy' }, (await openFormerPhone()).lists())
  assert.deepEqual(all.map(({ store, unitPrice }) => [store, unitPrice]), [['Puregold', 32_000], [undefined, 34_000]])
})

test('a trip from 1.0 is corrected in place on its tab, and stays deleted', async () => {
  const shopper = await openFormerPhone()
  const { id } = shopper.lastTrip(ON_TAB)
  shopper.does(saveTrip, ON_TAB, id, { debt: shopper.debt() })
  assert.deepEqual(figuresOf(shopper), shown)

  shopper.does(unbuyItem, ON_TAB, shopper.item(ON_TAB, 'itlog'))
  assert.equal(shopper.store.get('adjustments', 'grocery:cutoff:2026-09-15').amount, 17_000)
  shopper.does(deleteTrip, ON_TAB, id)
  assert.deepEqual([shopper.list(ON_TAB).trips, shopper.debt().balance], [[], shown.balance - 30_000])
})
