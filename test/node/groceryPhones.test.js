import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { copyItems, editPlan, itemRemoval, stapleChange } from '../../src/shared/grocery/listChanges.js'
import { finishTrip, moveToNextTime } from '../../src/shared/grocery/tripChanges.js'
import { nextPeriod, periodOf } from '../../src/shared/periods.js'
import { shopperOn } from '../support/groceries.js'
import { openTestPhones, syncAll } from '../support/phone.js'
import { startTestServer } from '../support/server.js'

const TODAY = '2027-01-20'
const NOW = periodOf('cutoff', TODAY)
const NEXT = nextPeriod(NOW)

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

/** Two phones that both hold a list of ₱300, ₱200 and ₱20, and a store tab. */
async function twoShoppers () {
  const phones = await openTestPhones(server, {}, {})
  const shoppers = phones.map(phone => shopperOn(phone.store, TODAY))
  shoppers[0].types(NOW, 'bigas ₱300\nmanok ₱200\nkamatis ₱20')
  shoppers[0].opensTab()
  await syncAll(phones)
  return { phones, shoppers }
}

const ticked = shopper => shopper.items(NOW).filter(item => item.bought).map(item => item.name)

test('two phones ticking different items both keep theirs', async () => {
  const { phones, shoppers } = await twoShoppers()
  shoppers[0].ticks(NOW, 'bigas', { paid: 31_000 })
  shoppers[1].ticks(NOW, 'manok')
  await syncAll(phones)
  for (const shopper of shoppers) assert.deepEqual([ticked(shopper), shopper.line(NOW)], [['bigas', 'manok'], 53_000])
})

test('a tick made while a call hangs outlives the older pull that then arrives, a lost answer and a restart', async () => {
  const { phones: [mine, theirs], shoppers: [me, them] } = await twoShoppers()
  them.ticks(NOW, 'bigas', { bought: false, price: 25_000 })
  await theirs.sync()

  const hangUp = method => {
    if (method === 'post') throw new Error('Timed out.')
    me.ticks(NOW, 'bigas')
  }
  await assert.rejects(mine.sync({ afterAnswer: hangUp }), /Timed out/)
  await mine.store.flush()
  await mine.restart()
  const reopened = shopperOn(mine.store, TODAY)
  assert.deepEqual([reopened.names(NOW), ticked(reopened)], [['bigas', 'kamatis', 'manok'], ['bigas']])
})

test("two offline phones that start one plan get one plan, and the later start undoes none of the first one's work", async () => {
  const { phones, shoppers: [first, second] } = await twoShoppers()
  first.store.commit([stapleChange(first.item(NOW, 'bigas')), stapleChange(first.item(NOW, 'kamatis'))])
  await syncAll(phones)

  first.does(copyItems, NEXT, first.items(NOW))
  first.does(editPlan, NEXT, { limit: 90_000 })
  first.ticks(NEXT, 'manok')
  first.store.commit([itemRemoval(first.item(NEXT, 'kamatis'))])
  second.does(copyItems, NEXT, second.items(NOW))
  await syncAll(phones)

  for (const shopper of [first, second]) {
    assert.deepEqual(shopper.items(NEXT).map(({ name, bought }) => [name, bought]), [['bigas', false], ['manok', true]])
    assert.deepEqual(shopper.store.list('groceryPlans').map(plan => plan.limit).sort(), [90_000, undefined])
  }
})

test('two offline phones that put one trip on the tab add one purchase', async () => {
  const { phones, shoppers } = await twoShoppers()
  for (const shopper of shoppers) {
    shopper.does(finishTrip, NOW, { shoppingDate: TODAY, receiptTotal: 48_000, carryOver: true, debt: shopper.debt() })
  }
  await syncAll(phones)
  for (const shopper of shoppers) assert.deepEqual([shopper.debt().balance, shopper.line(NOW), shopper.line(NEXT)], [98_000, 0, 52_000])
})

test('an item moved on by one phone and ticked on another counts once', async () => {
  const { phones, shoppers: [mover, buyer] } = await twoShoppers()
  mover.does(moveToNextTime, NOW, [mover.item(NOW, 'manok')])
  buyer.ticks(NOW, 'manok')
  await syncAll(phones)
  for (const shopper of [mover, buyer]) assert.equal(shopper.line(NOW) + shopper.line(NEXT), 52_000)
})
