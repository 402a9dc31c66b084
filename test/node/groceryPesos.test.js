import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { addDays } from '../../src/shared/calendar.js'
import { editPlan, itemChange } from '../../src/shared/grocery/listChanges.js'
import { planIdOf } from '../../src/shared/grocery/plans.js'
import { finishTrip, moveToNextTime, reopenTrip } from '../../src/shared/grocery/tripChanges.js'
import { sumBy } from '../../src/shared/money.js'
import { PERIOD_KINDS, periodOf, periodsUpTo } from '../../src/shared/periods.js'
import { openShopper } from '../support/groceries.js'

const TODAY = '2027-02-27'
const OPENING_BALANCE = 50_000

const day = fc.integer({ min: -5, max: 5 }).map(offset => addDays(TODAY, offset))
const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'tick', 'tick', 'move', 'redate', 'finish', 'reopen'),
  period: fc.tuple(fc.constantFrom(...PERIOD_KINDS), day).map(([kind, held]) => periodOf(kind, held)),
  pesos: fc.integer({ min: 1, max: 900 }),
  shoppingDate: day,
  carryOver: fc.boolean(),
  onTab: fc.boolean(),
  withReceipt: fc.boolean()
})

/** Plays the steps, and adds up beside the planner what each should put on the household's bill. */
function play (shopper, steps) {
  let expected = 0
  const pesosByName = new Map()
  const writtenOffByPlan = new Map()
  const worth = items => sumBy(items, item => pesosByName.get(item.name))

  steps.forEach(({ action, period, pesos, shoppingDate, carryOver, onTab, withReceipt }, index) => {
    const planId = planIdOf(period)
    const waiting = shopper.items(period).filter(item => !item.bought)
    if (writtenOffByPlan.has(planId)) {
      if (action !== 'reopen') return
      shopper.does(reopenTrip, period)
      expected += writtenOffByPlan.get(planId)
      writtenOffByPlan.delete(planId)
    } else if (action === 'add') {
      shopper.types(period, `item #${index} ₱${pesos}`)
      pesosByName.set(`item #${index}`, pesos)
      expected += pesos
    } else if (action === 'tick' && waiting[0]) {
      shopper.store.commit([itemChange(waiting[0], { bought: true, paid: pesos * 100, paidFor: 'line' })])
      expected += pesos - worth([waiting[0]])
      pesosByName.set(waiting[0].name, pesos)
    } else if (action === 'move') {
      shopper.does(moveToNextTime, period, waiting.slice(0, 1))
    } else if (action === 'redate') {
      shopper.does(editPlan, period, { shoppingDate })
    } else if (action === 'finish') {
      const bought = shopper.items(period).filter(item => item.bought)
      const writtenOff = (carryOver ? 0 : worth(waiting)) + (withReceipt ? worth(bought) - pesos : 0)
      shopper.does(finishTrip, period, { shoppingDate, carryOver, receiptTotal: withReceipt ? pesos * 100 : undefined, debt: onTab ? shopper.debt() : undefined })
      writtenOffByPlan.set(planId, writtenOff)
      expected -= writtenOff
    }
  })
  return expected * 100
}

test('every grocery peso lands in exactly one budget period or on one debt, for each pay frequency', async () => {
  const periodsByKind = PERIOD_KINDS.map(kind => periodsUpTo(periodOf(kind, '2027-09-01'), kind === 'week' ? 32 : 16))
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async steps => {
    const shopper = await openShopper(TODAY)
    shopper.opensTab()
    const expected = play(shopper, steps)
    const onDebt = shopper.debt().balance - OPENING_BALANCE
    for (const periods of periodsByKind) assert.equal(sumBy(periods, shopper.line) + onDebt, expected)
  }), { seed: 6, numRuns: 120 })
})
