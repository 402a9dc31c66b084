import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { carryOver, copyItems, itemChange, setLimit, stapleChange } from '../../src/shared/grocery/listChanges.js'
import { buyItem, deleteItem, matchTab, saveTrip } from '../../src/shared/grocery/tripChanges.js'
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

/** Two phones that both hold a list of ₱300, ₱200 and ₱20, and a store tab. `prepare` is done on the first. */
async function twoShoppers (prepare) {
  const phones = await openTestPhones(server, {}, {})
  const shoppers = phones.map(phone => shopperOn(phone.store, TODAY))
  shoppers[0].isPaid({ payFrequency: 'semimonthly' })
  shoppers[0].types(NOW, 'bigas ₱300\nmanok ₱200\nkamatis ₱20')
  shoppers[0].opensTab()
  prepare?.(shoppers[0])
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
  them.store.commit([itemChange(them.item(NOW, 'bigas'), { price: 25_000 })])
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

test('a list copied from one store and shopped at another keeps the trip’s store through a restart', async () => {
  const { phones: [phone], shoppers: [shopper] } = await twoShoppers()
  shopper.goesTo(NOW, 'Palengke')
  for (const name of ['bigas', 'manok']) shopper.ticks(NOW, name)
  shopper.today = NEXT.start
  shopper.does(copyItems, NEXT, shopper.items(NOW))
  shopper.goesTo(NEXT, 'Puregold')
  shopper.ticks(NEXT, 'bigas')
  await phone.store.flush()
  await phone.restart()

  const reopened = shopperOn(phone.store, NEXT.start)
  reopened.ticks(NEXT, 'manok')
  assert.deepEqual(reopened.list(NEXT).trips.map(trip => trip.items.map(item => item.store)), [['Puregold', 'Puregold']])
})

test('two offline phones that start one list get one list, and the later start undoes none of the first one’s work', async () => {
  const { phones, shoppers: [first, second] } = await twoShoppers(shopper =>
    shopper.store.commit(['bigas', 'kamatis'].map(name => stapleChange(shopper.item(NOW, name)))))

  first.does(copyItems, NEXT, first.items(NOW))
  first.does(setLimit, NEXT, 90_000)
  first.ticks(NEXT, 'manok')
  first.does(deleteItem, NEXT, first.item(NEXT, 'kamatis'))
  second.does(copyItems, NEXT, second.items(NOW))
  await syncAll(phones)

  for (const shopper of [first, second]) {
    assert.deepEqual(shopper.items(NEXT).map(({ name, bought }) => [name, bought]), [['bigas', false], ['manok', true]])
    assert.equal(shopper.list(NEXT).limit, 90_000)
  }
})

test('two offline phones that tick one item on one trip and put it on the tab add one purchase', async () => {
  const { phones, shoppers } = await twoShoppers(shopper => shopper.goesTo(NOW, 'Tindahan'))
  for (const shopper of shoppers) {
    shopper.ticks(NOW, 'bigas')
    shopper.finishes(NOW, { debt: shopper.debt() })
  }
  await syncAll(phones)
  for (const shopper of shoppers) assert.deepEqual([shopper.debt().balance, shopper.line(NOW)], [80_000, 22_000])
})

test('two people who each buy the same item on their own trips both count, and the second is marked', async () => {
  const { phones, shoppers } = await twoShoppers()
  for (const shopper of shoppers) shopper.ticks(NOW, 'kamatis')
  await syncAll(phones)
  const rows = shoppers[0].items(NOW).filter(item => item.bought)
  assert.deepEqual([shoppers[0].line(NOW), rows.length, rows.filter(row => row.isRepeat).length], [54_000, 2, 1])
})

for (const isBuyerFirst of [true, false]) {
  test(`what one phone buys ${isBuyerFirst ? 'before' : 'after'} another carries it over stays bought, at its price`, async () => {
    const { phones, shoppers: [mover, buyer] } = await twoShoppers(shopper => shopper.types(NEXT, 'manok ₱200'))
    const steps = [
      () => ['bigas', 'manok'].forEach(name => buyer.ticks(NOW, name, { paid: 25_000 })),
      () => mover.does(carryOver, NOW, mover.list(NOW).waiting)
    ]
    for (const step of isBuyerFirst ? steps : steps.reverse()) step()
    await syncAll(phones)
    for (const shopper of [mover, buyer]) {
      assert.deepEqual([ticked(shopper), shopper.line(NOW)], [['bigas', 'manok'], 50_000])
      assert.deepEqual([shopper.names(NEXT), shopper.line(NEXT)], [['kamatis', 'manok'], 22_000])
    }
  })
}

for (const [stapleKilos, cost] of [[2, 25_000], [5, 25_000], [10, 50_000]]) {
  test(`5 kg carried over while another phone starts the next list with a staple of ${stapleKilos} kg is one need`, async () => {
    const { phones, shoppers: [mover, planner] } = await twoShoppers(shopper => {
      shopper.types(NOW, '5 kg asukal @50')
      shopper.store.commit([stapleChange({ ...shopper.item(NOW, 'asukal'), quantity: stapleKilos * 1000 })])
    })
    mover.does(carryOver, NOW, [mover.item(NOW, 'asukal')])
    planner.types(NEXT, 'kape')
    await syncAll(phones)
    for (const shopper of [mover, planner]) assert.deepEqual([shopper.names(NEXT), shopper.line(NEXT)], [['asukal', 'kape'], cost])

    planner.ticks(NEXT, 'asukal')
    await syncAll(phones)
    assert.deepEqual(mover.list(NEXT).waiting.map(item => item.name), ['kape'])
  })
}

test('what one phone adds to an item while another buys it is still to buy', async () => {
  const { phones, shoppers: [asker, buyer] } = await twoShoppers(shopper => shopper.types(NOW, '2 sardinas @25'))
  asker.store.commit([itemChange(asker.item(NOW, 'sardinas'), { quantity: 3000 })])
  buyer.ticks(NOW, 'sardinas', { paid: 2800 })
  await syncAll(phones)
  const sardinesOf = shopper => shopper.items(NOW).filter(({ name }) => name === 'sardinas').map(item => [item.quantity, item.bought]).sort()
  for (const shopper of [asker, buyer]) assert.deepEqual([sardinesOf(shopper), shopper.line(NOW)], [[[1000, false], [2000, true]], 60_100])

  asker.types(NOW, 'asin ₱10')
  buyer.buysWaiting(NOW, 'sardinas')
  await syncAll(phones)
  for (const shopper of [asker, buyer]) assert.deepEqual([sardinesOf(shopper), shopper.line(NOW)], [[[1000, true], [2000, true]], 61_100])
})

// Of 10 kg of rice, the kilos that each phone buys with no signal, and those that are then still to buy.
const SHARES_OF_RICE = [[[3], [2], [5]], [[3], [10], []], [[6], [5], []], [[3, 7], [2], []], [[3, 1], [2], [4]]]

for (const [first, second, left] of SHARES_OF_RICE) {
  test(`two people who buy ${first.join(' + ')} and ${second} of 10 kg leave ${left[0] ?? 'none'} to buy`, async () => {
    const { phones, shoppers } = await twoShoppers(shopper => shopper.types(NEXT, '10 kg bigas @50'))
    const waitingOn = shopper => shopper.list(NEXT).waiting
    function buy (shopper, kilos) {
      const [item] = waitingOn(shopper)
      shopper.does(buyItem, NEXT, item, { quantity: kilos * 1000, rest: item.quantity - kilos * 1000 })
    }
    first.forEach(kilos => buy(shoppers[0], kilos))
    second.forEach(kilos => buy(shoppers[1], kilos))
    await syncAll(phones)
    for (const shopper of shoppers) assert.deepEqual(waitingOn(shopper).map(item => item.quantity / 1000), left)

    for (const item of waitingOn(shoppers[0])) shoppers[0].does(() => [itemChange(item, { quantity: 7000 })], NEXT)
    await syncAll(phones)
    assert.deepEqual(waitingOn(shoppers[1]).map(item => item.quantity / 1000), left.map(() => 7), 'and it can be changed')
  })
}

test('when two phones add to one tab trip at once, no peso is lost, and one tap mends the tab', async () => {
  const { phones, shoppers: [first, second] } = await twoShoppers(shopper => {
    shopper.ticks(NOW, 'bigas')
    shopper.finishes(NOW, { debt: shopper.debt() })
  })
  const tripId = first.lastTrip(NOW).id
  first.ticks(NOW, 'manok', { tripId })
  second.ticks(NOW, 'kamatis', { tripId })
  await syncAll(phones)
  assert.equal(first.debt().balance + first.line(NOW), 102_000)
  first.does(matchTab, NOW, tripId)
  assert.deepEqual([first.debt().balance, first.line(NOW)], [102_000, 0])
})

test('two phones that each first change a list from 1.0 keep both changes, and its one trip', async () => {
  const { phones, shoppers: [first, second] } = await twoShoppers(shopper => shopper.store.commit([
    itemChange(shopper.item(NOW, 'bigas'), { bought: true }),
    { collection: 'groceryPlans', id: shopper.list(NOW).id, data: { finished: true, shoppingDate: NOW.start } }
  ]))
  first.does(saveTrip, NOW, first.lastTrip(NOW).id, { changed: { receiptTotal: 33_000 } })
  second.types(NOW, 'asin ₱10')
  await syncAll(phones)
  for (const shopper of [first, second]) assert.deepEqual([shopper.list(NOW).trips.length, shopper.line(NOW)], [1, 34_000])
})
