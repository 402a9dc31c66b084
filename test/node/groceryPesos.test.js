// Two phones shop overlapping lists, offline for stretches. Beside the app, the test keeps a plain book of what each
// step should mean, and the two must agree on every budget period and on the tab.
import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import fc from 'fast-check'
import { addDays } from '../../src/shared/calendar.js'
import { buyUnplanned, carryOver, dropItems } from '../../src/shared/grocery/listChanges.js'
import { buyItem, deleteTrip, saveTrip, startTrip, unbuyItem } from '../../src/shared/grocery/tripChanges.js'
import { sumBy } from '../../src/shared/money.js'
import { PERIOD_KINDS, nextPeriod, periodHolds, periodOf, periodsUpTo } from '../../src/shared/periods.js'
import { TAB_OPENING_BALANCE, shopperOn } from '../support/groceries.js'
import { openTestPhones, syncAll } from '../support/phone.js'
import { startTestServer } from '../support/server.js'

// A week, a cutoff and a month all end on this day or the next.
const TODAY = '2027-02-27'
const BAON_A_DAY = 5000
const LISTS = PERIOD_KINDS.map(kind => periodOf(kind, TODAY))

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

const pick = (members, { choice }) => members[choice % members.length]
const shownTrips = shopper => shopper.lists().flatMap(({ period, trips }) => trips.map(trip => ({ ...trip, period })))
const shownWaiting = shopper => shopper.lists().flatMap(({ period, waiting }) => waiting.map(item => ({ item, period })))
const totalOf = trip => trip.receipt ?? sumBy(trip.paid.values(), centavos => centavos)

// Each phone corrects only its own trips, and only the first carries over or drops, so the book need not merge.
const ownTrips = (book, step) => [...book.trips.values()].filter(trip => trip.phone === step.phone)

function schoolDaysOf ({ start, end }) {
  const days = []
  for (let day = start; day <= end; day = addDays(day, 1)) if (![0, 6].includes(new Date(day).getUTCDay())) days.push(day)
  return days
}

function openTrip (book, step) {
  const trip = { id: `trip-${step.index}`, phone: step.phone, period: step.period, day: TODAY, paid: new Map() }
  book.trips.set(trip.id, trip)
  return trip
}

const ACTIONS = {
  add (shopper, book, { period, centavos, index }) {
    const line = { name: `item ${index}`, category: 'food', quantity: 1000, price: centavos }
    shopper.adds(period, [line])
    book.items.set(line.name, { centavos, period })
  },
  baon (shopper, book, { period, phone }) {
    if (phone > 0) return
    const days = schoolDaysOf(period)
    shopper.adds(period, [{ name: 'baon', category: 'baon', unit: 'day', quantity: days.length * 1000, price: BAON_A_DAY }])
    for (const day of days) book.baonDays.add(day)
  },
  tick (shopper, book, step) {
    const { item, period } = pick(shownWaiting(shopper), step) ?? {}
    if (!item) return
    let trip = step.flag ? undefined : pick(ownTrips(book, step).filter(own => own.period.kind === period.kind && own.period.start === period.start), step)
    if (!trip) {
      trip = openTrip(book, { ...step, period })
      shopper.does(startTrip, period, { id: trip.id })
    }
    shopper.does(buyItem, period, item, { tripId: trip.id, paid: step.centavos })
    trip.paid.set(item.name, step.centavos)
  },
  changeTick (shopper, book, step) {
    const trip = pick(ownTrips(book, step), step)
    const item = trip && pick(shownTrips(shopper).find(({ id }) => id === trip.id).items, step)
    if (!item) return
    shopper.does(step.flag ? unbuyItem : buyItem, trip.period, item, { paid: step.centavos })
    if (step.flag) trip.paid.delete(item.name)
    else trip.paid.set(item.name, step.centavos)
  },
  save (shopper, book, step) {
    const trip = pick(ownTrips(book, step), step)
    if (!trip) return
    Object.assign(trip, { day: step.day, onTab: step.onTab, receipt: step.flag ? step.centavos : undefined })
    const changed = { day: trip.day, receiptTotal: trip.receipt }
    shopper.does(saveTrip, trip.period, trip.id, { changed, debt: trip.onTab ? shopper.debt() : undefined })
  },
  unplanned (shopper, book, step) {
    const trip = Object.assign(openTrip(book, step), { day: step.day, onTab: step.onTab, receipt: step.centavos })
    const debt = trip.onTab ? shopper.debt() : undefined
    shopper.does(buyUnplanned, trip.period, { id: trip.id, day: trip.day, receiptTotal: trip.receipt, debt, lines: [] })
  },
  deleteTrip (shopper, book, step) {
    const trip = pick(ownTrips(book, step), step)
    if (!trip) return
    shopper.does(deleteTrip, trip.period, trip.id)
    book.trips.delete(trip.id)
  },
  carryOrDrop (shopper, book, step) {
    const { item, period } = (step.phone === 0 && pick(shownWaiting(shopper), step)) || {}
    if (!item) return
    if (step.flag) shopper.store.commit(dropItems([item]))
    else shopper.does(carryOver, period, [item])
    Object.assign(book.items.get(item.name), step.flag ? { isDropped: true } : { period: nextPeriod(period) })
  }
}

/** Every amount that the budget should count, as `{ day, centavos }`. */
function inBudget ({ items, trips, baonDays }) {
  const isBought = name => [...trips.values()].some(trip => trip.paid.has(name))
  return [
    ...[...trips.values()].filter(trip => !trip.onTab).map(trip => ({ day: trip.day, centavos: totalOf(trip) })),
    ...[...items].filter(([name, { isDropped }]) => !isDropped && !isBought(name))
      .map(([, { period, centavos }]) => ({ day: period.start > TODAY ? period.start : TODAY, centavos })),
    ...[...baonDays].map(day => ({ day, centavos: BAON_A_DAY }))
  ]
}

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'add', 'add', 'tick', 'tick', 'save', 'sync', 'sync', 'statement'),
  phone: fc.nat(1),
  period: fc.constantFrom(...LISTS),
  centavos: fc.integer({ min: 1, max: 90_000 }),
  day: fc.nat(20).map(daysAgo => addDays(TODAY, -daysAgo)),
  choice: fc.nat(50),
  flag: fc.boolean(),
  onTab: fc.boolean()
})

async function play (steps) {
  const phones = await openTestPhones(server, {}, {})
  const shoppers = phones.map(phone => shopperOn(phone.store, TODAY))
  const book = { items: new Map(), trips: new Map(), baonDays: new Set() }
  shoppers[0].opensTab()
  await syncAll(phones)
  for (const [index, each] of steps.entries()) {
    const shopper = shoppers[each.phone]
    if (each.action === 'sync') await phones[each.phone].sync()
    else if (each.action === 'statement') shopper.matchesStatement(shopper.debt().balance)
    else ACTIONS[each.action](shopper, book, { ...each, index })
  }
  await syncAll(phones)
  return { phones, shoppers, book }
}

test('every grocery peso lands in exactly one budget period or on one debt, for each pay frequency', async () => {
  const periods = PERIOD_KINDS.flatMap(kind => periodsUpTo(periodOf(kind, '2028-01-01'), { week: 52, cutoff: 26, month: 13 }[kind]))

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 50, size: 'max' }), async steps => {
    const { phones, shoppers, book } = await play(steps)
    const amounts = inBudget(book)
    const expectedLines = periods.map(period => sumBy(amounts.filter(({ day }) => periodHolds(period, day)), each => each.centavos))
    const tabTrips = [...book.trips.values()].filter(trip => trip.onTab)

    for (const shopper of shoppers) {
      assert.deepEqual(periods.map(shopper.line), expectedLines)
      const purchases = shopper.debt().sources.adjustments.map(({ groceryTripId, day, amount }) => [groceryTripId, day, amount])
      assert.deepEqual(purchases.sort(), tabTrips.map(trip => [trip.id, trip.day, totalOf(trip)]).sort())
      if (shopper.debt().sources.statements.length === 0) {
        assert.equal(shopper.debt().balance, TAB_OPENING_BALANCE + sumBy(tabTrips, totalOf))
      }
    }

    // Once the lender's statement is matched, saving every trip again adds nothing to it.
    const [shopper, other] = shoppers
    const balance = TAB_OPENING_BALANCE + sumBy(tabTrips, totalOf)
    shopper.matchesStatement(balance)
    for (const trip of tabTrips) other.does(saveTrip, trip.period, trip.id, { debt: other.debt() })
    await syncAll(phones)
    assert.deepEqual(shoppers.map(each => each.debt().balance), [balance, balance])
  }), { seed: 6, numRuns: 40 })
})
