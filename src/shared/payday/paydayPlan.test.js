import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { budgetLine, budgetSources } from '../../../test/support/budgetSources.js'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { PAY_CYCLES } from '../../../test/support/payCycles.js'
import { plainRecords } from '../../../test/support/plainRecords.js'
import { budgetFor } from '../budget/budget.js'
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { nextPeriod, periodOf } from '../periods.js'
import { duesToRemind } from '../reminders/duesToRemind.js'
import { nextDueRows } from './nextDues.js'
import { affordableNextPayday } from './nextPayday.js'
import { couldKeepMorePromises, paydayPlanFor, paymentOf } from './paydayPlan.js'
import { keepShares, putPromisesFirst, setCash, setShare, splitAgain } from './planChanges.js'
import { paidBeforePromise, promisesOf } from './promises.js'
import { SPLIT_METHODS } from './shares.js'
import { waitingCostAfter, waitingCostOf } from './waitingCost.js'

const CYCLES = [PAY_CYCLES['on the 10th and 25th']]
const PAYDAY = '2027-02-10'

const debtOf = (id, due, more) => openDebt({
  id, lenderName: id, originalAmount: pesos(50_000), minPayment: pesos(due), dueDay: 20, trackedSince: PAYDAY, ...more
})

/** Someone paid on the 10th and 25th, with `capacity` pesos each time. */
function borrower (capacity, books) {
  const records = plainRecords()
  const each = (category, amount) => budgetLine(category, pesos(amount), '2027-01-10', 'cutoff')
  const ana = {
    lines: [each('income', 10_000 + capacity), each('household', 10_000)],
    logs: new Map(),
    debts: () => books.map(book => book.debt),
    budgetOf: period => budgetFor(period, budgetSources({ lines: ana.lines, trips: ana.trips, debts: ana.debts() })),
    plan () {
      const period = periodOf(CYCLES, books[0].debt.today)
      const saved = records.list('paydayPlans').find(({ id }) => id === period.start)
      return paydayPlanFor(ana.budgetOf(period), { debts: ana.debts(), logs: ana.logs, saved })
    },
    shares: () => Object.fromEntries(ana.plan().rows.map(({ debt, share }) => [debt.id, share / 100])),
    /** What each lender may be promised for the next payday. */
    affordable () {
      const plan = ana.plan()
      const [budget, nextBudget] = [plan.period, nextPeriod(plan.period)].map(ana.budgetOf)
      const sources = { budget, nextBudget, debts: ana.debts(), logs: ana.logs }
      return Object.fromEntries(plan.rows.map(row => [row.debt.id, affordableNextPayday(row, plan, sources) / 100]))
    },
    choose: (change, ...values) => records.commit(change(ana.plan(), ...values)),
    pay (id, amount) {
      ana.choose(keepShares)
      const book = books.find(({ debt }) => debt.id === id)
      book.pay(paymentOf(book, amount, ana.plan()))
    },
    on: today => books.forEach(book => book.on(today))
  }
  return ana
}

const fiveDebts = () => [
  debtOf('motor', 1470, { mustKeepUp: true }),
  debtOf('app', 7000),
  debtOf('card', 3600, { late: { fee: pesos(850) } }),
  debtOf('later', 1900, { late: {} }),
  debtOf('tab', 1450)
]
const FAIR = { motor: 1470, app: 768, card: 395, later: 208, tab: 159 }

describe('a payday that does not reach', () => {
  test('names the need, the cash and the gap, and splits by either method', () => {
    const ana = borrower(3000, fiveDebts())
    const { need, cash, gap, payday } = ana.plan()
    assert.deepEqual([need, cash, gap, payday], [pesos(15_420), pesos(3000), pesos(12_420), '2027-02-25'])
    assert.deepEqual(ana.shares(), FAIR)
    ana.choose(splitAgain, 'fewestCharges')
    assert.deepEqual(ana.shares(), { motor: 1470, app: 0, card: 1530, later: 0, tab: 0 })
  })

  test('paying a share leaves the others as they were, also when late charges come, and offers that lender no more', () => {
    const ana = borrower(3000, fiveDebts())
    ana.pay('app', pesos(768))
    ana.on('2027-02-22')
    assert.deepEqual(ana.shares(), { ...FAIR, app: 0 })
    assert.equal(ana.plan().cash, pesos(2232))
  })

  test('a share that is recorded on another screen, whole or in part, changes no other share either', () => {
    const books = fiveDebts()
    const ana = borrower(3000, books)
    books[1].pay({ amount: pesos(768) })
    books[2].pay({ amount: pesos(95) })
    assert.deepEqual(ana.shares(), { ...FAIR, app: 0, card: 300 })
  })

  test('a payment made before there was a plan only lowers that need', () => {
    const books = [debtOf('app', 4000), debtOf('card', 6000)]
    books[0].pay({ amount: pesos(1000) })
    assert.deepEqual(borrower(4000, books).shares(), { app: 1000, card: 2000 })
  })

  test('a lender who has had their share gets no second one when a forgotten debt is added', () => {
    const books = [debtOf('app', 4000), debtOf('card', 4000)]
    const ana = borrower(3000, books)
    ana.pay('app', pesos(1500))
    books.push(debtOf('tab', 2000))
    assert.deepEqual(ana.shares(), { app: 0, card: 1000, tab: 500 })
  })

  test('paying more than a share comes out of the other shares, the must-keep one last', () => {
    const ana = borrower(3000, fiveDebts())
    ana.pay('app', pesos(1530))
    assert.deepEqual(ana.shares(), { motor: 1470, app: 0, card: 0, later: 0, tab: 0 })
  })

  test('typed cash goes down with each later payment, and typed amounts stand until payday', () => {
    const ana = borrower(3000, fiveDebts())
    ana.pay('motor', pesos(1470))
    ana.choose(setCash, pesos(1000))
    ana.pay('tab', pesos(100))
    assert.equal(ana.plan().cash, pesos(900))

    ana.choose(splitAgain)
    ana.choose(setShare, 'card', pesos(3600))
    assert.equal(ana.shares().card, 3600)
    assert.ok(ana.plan().unshared < 0)
    ana.on('2027-02-25')
    assert.deepEqual([ana.plan().cash, ana.plan().byHand, ana.plan().unshared], [pesos(3000), false, 0])
  })

  test('paying half of a due halves its daily charges until payday, and spares none of its late fee', () => {
    const plan = borrower(500, [debtOf('app', 1000, { late: { fee: pesos(200), percentADay: '1', of: 'dues' } })]).plan()
    const [row] = plan.rows
    assert.equal(waitingCostOf(row.debt, plan.payday), pesos(250))
    assert.equal(waitingCostAfter(paymentOf(row, row.share, plan), row.debt, plan.payday), pesos(225))
  })

  test('cash is never below ₱0, and the gap in living costs stands apart', () => {
    const { cash, gap, livingGap } = borrower(-500, [debtOf('app', 1000)]).plan()
    assert.deepEqual([cash, gap, livingGap], [0, pesos(1000), pesos(500)])
  })

  test('with no income and no typed cash there is no gap, and each debt is offered its need', () => {
    const ana = borrower(0, [debtOf('app', 1000)])
    ana.lines = []
    assert.deepEqual([ana.plan().isCashKnown, ana.plan().gap, ana.shares()], [false, 0, { app: 1000 }])
  })

  test('cash that rests on takings not yet recorded says how much, until a figure is typed', () => {
    const ana = borrower(0, [debtOf('app', 1000)])
    ana.lines = [budgetLine('income', pesos(500), PAYDAY, 'day')]
    assert.equal(ana.plan().assumedIncome, pesos(7500))
    ana.choose(setCash, pesos(400))
    assert.equal(ana.plan().assumedIncome, 0)
  })

  test('typed cash is marked as old once income has come after it', () => {
    for (const [repeat, staleCashOn] of [['day', PAYDAY], ['cutoff', undefined]]) {
      const ana = borrower(0, [debtOf('app', 1000)])
      ana.lines = [budgetLine('income', pesos(500), PAYDAY, repeat)]
      ana.choose(setCash, pesos(100))
      assert.equal(ana.plan().staleCashOn, undefined)
      ana.on('2027-02-12')
      assert.equal(ana.plan().staleCashOn, staleCashOn)
    }
  })

  test('a due from before a debt was added comes off the cash, as it does off room', () => {
    const ana = borrower(3000, [debtOf('app', 1000, { dueDay: 11, trackedSince: '2027-02-12' })])
    assert.deepEqual([ana.plan().need, ana.plan().cash, ana.plan().spare], [0, pesos(2000), pesos(2000)])
  })

  test('what is promised to every lender for next payday fits in it together', () => {
    const ana = borrower(3000, fiveDebts())
    // ₱3,000 over ₱6,232, ₱3,205 and its ₱850 fee, ₱1,692 and ₱1,291, each down to ₱10.
    assert.deepEqual(ana.affordable(), { motor: 0, app: 1400, card: 910, later: 380, tab: 290 })
  })

  test('a promise leaves money for the next payday’s groceries, also before they have a list', () => {
    const ana = borrower(3000, [debtOf('app', 7000)])
    ana.trips = [[PAYDAY, pesos(1000)]]
    assert.deepEqual(ana.affordable(), { app: 2000 })
    ana.trips.push(['2027-02-25', pesos(400)])
    assert.deepEqual(ana.affordable(), { app: 2600 })
  })

  test('a payment from before the cash was typed does not come off it, however late it is recorded', () => {
    const books = fiveDebts()
    const ana = borrower(3000, books)
    ana.on('2027-02-13')
    ana.choose(setCash, pesos(2000))
    books[1].pay({ amount: pesos(700), paidOn: '2027-02-11' })
    assert.equal(ana.plan().cash, pesos(2000))
    ana.choose(setCash, undefined)
    assert.equal(ana.plan().cash, pesos(2300))
  })
})

const SCHEDULES = [
  undefined,
  { every: 'day', amount: pesos(100) },
  { every: 'week', weekday: 5, amount: pesos(600) },
  { every: 'halfMonth', secondDay: 5, amount: pesos(900) },
  { every: 'month', percent: '5', amount: pesos(500) },
  { every: 'once', dueOn: '2027-02-18' }
]
const anyDebts = fc.array(fc.record({
  schedule: fc.constantFrom(...SCHEDULES),
  monthlyRatePct: fc.constantFrom('0', '3'),
  dueDay: fc.integer({ min: 1, max: 31 }),
  mustKeepUp: fc.boolean(),
  fromPay: fc.constantFrom(false, false, false, true),
  late: fc.constantFrom(undefined, {}, { fee: pesos(300) }, { percentADay: '0.5', of: 'dues' })
}), { minLength: 1, maxLength: 5 })

function forAnyBorrower (check) {
  fc.assert(fc.property(anyDebts, fc.nat(30_000), fc.nat(60), (terms, capacity, days) => {
    const ana = borrower(capacity, terms.map((more, index) => debtOf(`debt${index}`, 2000, more)))
    ana.on(addDays(PAYDAY, days))
    check(ana, SPLIT_METHODS[days % 2])
  }), { seed: 15, numRuns: 200 })
}

test('paying each share as shown, in turn, spends the smaller of the cash and the need and changes no other share', () => {
  forAnyBorrower((ana, method) => {
    ana.choose(splitAgain, method)
    const { rows, cash, need } = ana.plan()
    assert.equal(sumBy(rows, row => row.share), Math.min(cash, need))
    for (const { debt, share } of rows.filter(row => row.share > 0)) {
      assert.equal(ana.shares()[debt.id], share / 100)
      ana.pay(debt.id, share)
    }
    if (rows.every(({ debt, share }) => share <= debt.balance)) assert.ok(ana.plan().rows.every(({ share }) => share === 0))
  })
})

test('once the shares are paid, the next payday’s plan gives each lender at least what a message promised', () => {
  forAnyBorrower((ana, method) => {
    ana.choose(splitAgain, method)
    const { rows, payday } = ana.plan()
    const promised = ana.affordable()
    for (const { debt, share } of rows) if (share > 0) ana.pay(debt.id, share)
    ana.on(payday)
    for (const [id, amount] of Object.entries(promised)) assert.ok((ana.shares()[id] ?? 0) >= amount, `${id}: ${ana.shares()[id]} of ${amount}`)
  })
})

test('the plan’s gap, or what it leaves over, is the budget’s room less the new late charges that it names', () => {
  forAnyBorrower(ana => {
    const { period, cash, need } = ana.plan()
    const { room, newLateCharges } = ana.budgetOf(period)
    assert.equal(cash - need, room - newLateCharges)
  })
})

test('paid on the 5th and 20th, ₱1,000 due on January 17 is needed before payday on January 7', () => {
  const debts = [debtOf('app', 1000, { dueDay: 17, trackedSince: '2027-01-07' }).debt]
  const period = periodOf([{ every: 'halfMonth', days: [5, 20] }], '2027-01-07')
  assert.equal(paydayPlanFor(budgetFor(period, budgetSources({ debts })), { debts, logs: new Map() }).need, pesos(1000))
})

test('Home lists all that a debt has overdue in one row, a daily debt once, and nothing that comes out of pay', () => {
  const books = [
    debtOf('behind', 1000, { late: { fee: pesos(100) } }),
    debtOf('payroll', 1000, { fromPay: true, dueDay: 26 }),
    debtOf('daily', 3000, { schedule: { every: 'day', amount: pesos(100) }, trackedSince: '2027-03-24' })
  ]
  const rows = nextDueRows(books.map(book => book.on('2027-03-25').debt), 3)
  assert.deepEqual(rows.map(({ debt, day, amount }) => [debt.id, day, amount / 100]), [
    ['behind', '2027-02-20', 2200], ['daily', '2027-03-24', 200], ['behind', '2027-04-20', 1000]
  ])
})

describe('promises', () => {
  const promise = (book, amount, promisedFor, payingNow = 0) =>
    ({ debtId: book.debt.id, kind: 'promise', day: book.debt.today, amount: pesos(amount), promisedFor, onTopOf: paidBeforePromise(book.debt, pesos(payingNow)) })
  const states = (book, log) => promisesOf(book.debt, log).map(({ state, left }) => [state, left / 100])

  test('"₱500 now and ₱1,000 on payday" is kept by the ₱1,000, and not in part by the ₱500', () => {
    const book = debtOf('app', 7000)
    const log = [promise(book, 1000, '2027-02-25', 500)]
    book.on('2027-02-11').pay({ amount: pesos(500) })
    assert.deepEqual(states(book, log), [['open', 1000]])
    book.on('2027-02-24').pay({ amount: pesos(1000) })
    assert.deepEqual(states(book, log), [['kept', 0]])
  })

  test('it is kept on its day also when the first sum was never paid, and late after it', () => {
    for (const [day, state] of [['2027-02-25', 'kept'], ['2027-02-26', 'keptLate']]) {
      const book = debtOf('app', 7000)
      const log = [promise(book, 1000, '2027-02-25', 500)]
      book.on(day).pay({ amount: pesos(1000) })
      assert.deepEqual(states(book, log), [[state, 0]])
    }
  })

  test('one payment keeps one of two promises, and a missed promise gives way to a new one', () => {
    const book = debtOf('app', 7000)
    const log = [promise(book, 500, '2027-02-15'), promise(book, 500, '2027-02-25')]
    book.on('2027-02-15').pay({ amount: pesos(600) })
    assert.deepEqual(states(book.on('2027-02-26'), log), [['kept', 0], ['missed', 400]])
    log.push(promise(book, 400, '2027-03-10'))
    book.on('2027-03-10').pay({ amount: pesos(400) })
    assert.deepEqual(states(book, log), [['kept', 0], ['replaced', 400], ['kept', 0]])
  })

  test('a promise that is put off on its own day gives way to the new one, unless it is paid that day', () => {
    for (const [paid, first] of [[400, ['replaced', 600]], [1000, ['kept', 0]]]) {
      const book = debtOf('app', 7000)
      const log = [promise(book, 1000, '2027-02-25')]
      log.push(promise(book.on('2027-02-25'), 2000, '2027-03-10', paid))
      assert.deepEqual(states(book, log), [['open', 1000], ['open', 2000]])
      book.pay({ amount: pesos(paid) })
      book.on('2027-03-10').pay({ amount: pesos(2000) })
      assert.deepEqual(states(book, log), [first, ['kept', 0]])
    }
  })

  test('one that the split would break can be put first, after the debts that must be kept up', () => {
    const books = fiveDebts()
    const ana = borrower(3000, books)
    ana.logs.set('tab', [promise(books[4], 1000, '2027-02-20')])
    assert.deepEqual([ana.shares(), couldKeepMorePromises(ana.plan())], [FAIR, true])
    ana.choose(putPromisesFirst)
    assert.deepEqual(ana.shares(), { motor: 1470, tab: 1000, app: 297, card: 153, later: 80 })
    assert.equal(couldKeepMorePromises(ana.plan()), false)

    ana.choose(setCash, pesos(2470))
    assert.deepEqual(ana.shares(), { motor: 1470, tab: 1000, app: 0, card: 0, later: 0 }, 'it stays first with less cash')

    ana.choose(setCash, pesos(2000))
    assert.equal(couldKeepMorePromises(ana.plan()), false, 'the cash cannot keep it')
  })

  test('it has a reminder until it is kept, also on a debt whose own reminders are off', () => {
    const book = debtOf('app', 7000, { reminderOn: false })
    const logs = new Map([['app', [promise(book, 500, '2027-02-25')]]])
    const reminded = () => duesToRemind({ start: PAYDAY, end: '2027-03-31' }, { ...budgetSources({ debts: [book.debt] }), logs })
    assert.deepEqual(reminded(), [{ kind: 'promise', id: 'app', date: '2027-02-25' }])
    book.pay({ amount: pesos(500) })
    assert.deepEqual(reminded(), [])
  })

  test('it has a place in the plan of its own period, also on a debt with no dues', () => {
    const book = debtOf('tita', 0)
    const ana = borrower(3000, [book])
    ana.logs.set('tita', [promise(book, 800, '2027-02-25')])
    assert.deepEqual(ana.shares(), {})
    ana.on('2027-02-25')
    assert.deepEqual(ana.shares(), { tita: 800 })
    ana.pay('tita', pesos(800))
    assert.deepEqual([ana.shares(), ana.plan().settled.length], [{}, 1])
  })
})
