import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { addDays } from '../calendar.js'
import { PERIOD_KINDS, nextPeriod, periodOf } from '../periods.js'
import { COLLECTIONS } from '../records/collections.js'
import { findProblems } from '../records/fields.js'
import { addLine, changeOnce, changeOnward, endOnward } from './lineChanges.js'
import { answersFrom, termsFrom } from './lineTerms.js'
import { occurrencesIn } from './occurrences.js'
import { LINE_REPEATS } from './records.js'
import { describeRepeat } from './repeats.js'

const SEEDED = { seed: 4, numRuns: 150 }
const YEAR = { start: '2027-01-01', end: '2027-12-31' }
const RENT = { category: 'recurring', label: 'Rent', amount: 500_000, date: '2027-01-05', repeat: 'month' }

/** One line and its changes, merged and checked as the store does. */
function bookWith (terms) {
  const records = { budgetLines: new Map(), budgetRevisions: new Map(), budgetExceptions: new Map() }
  const all = collection => [...records[collection]].map(([id, data]) => ({ id, ...data }))
  const history = () => ({ line: all('budgetLines')[0], revisions: all('budgetRevisions'), exceptions: all('budgetExceptions') })

  function commit (changes) {
    for (const { collection, id, data, deleted } of changes) {
      const merged = JSON.parse(JSON.stringify({ ...records[collection].get(id), ...data }))
      if (deleted) records[collection].delete(id)
      else records[collection].set(id, merged)
      assert.equal(findProblems(COLLECTIONS[collection].schema, merged), null)
    }
  }

  function within (range) {
    const { revisions, exceptions } = history()
    return occurrencesIn({ lines: all('budgetLines'), revisions: new Map([['line', revisions]]), exceptions: new Map([['line', exceptions]]) }, range)
  }

  commit(addLine('line', terms))
  return { commit, history, within, on: day => within({ start: day, end: day })[0] }
}

const datesOf = occurrences => occurrences.map(({ date }) => date)
const pesosOf = occurrences => occurrences.map(({ amount }) => amount / 100)
const untilApril = { start: '2027-01-01', end: '2027-04-30' }

const anyDay = fc.integer({ min: 0, max: 800 }).map(days => addDays('2027-01-01', days))
const anyTerms = fc.record({ date: anyDay, repeat: fc.constantFrom(...LINE_REPEATS) }).map(rule => ({ ...RENT, ...rule }))

describe('repeats', () => {
  test('a monthly line on the 31st falls on each month’s last day', () => {
    const book = bookWith({ ...RENT, date: '2027-01-31' })
    assert.deepEqual(datesOf(book.within(untilApril)), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'])
    assert.ok(book.on('2028-02-29'))
  })

  test('monthly from April 30 keeps to the 30th unless the last day is chosen', () => {
    const mayOf = onLastDay => datesOf(bookWith(termsFrom({ ...RENT, date: '2027-04-30', onLastDay })).within(periodOf('month', '2027-05-01')))
    assert.deepEqual([mayOf(false), mayOf(true)], [['2027-05-30'], ['2027-05-31']])
  })

  test('pay that starts on February’s last day goes on to the 15th and 30th', () => {
    const pay = { ...RENT, date: '2027-02-28', repeat: 'cutoff' }
    assert.deepEqual(datesOf(bookWith(pay).within(untilApril)), ['2027-02-28', '2027-03-15', '2027-03-30', '2027-04-15', '2027-04-30'])
    assert.equal(describeRepeat(pay), 'Every 15th and 30th')
  })

  test('a line falls on its own date, then exactly once in each period of its kind', () => {
    fc.assert(fc.property(anyDay, fc.constantFrom(...PERIOD_KINDS), (date, repeat) => {
      const book = bookWith({ ...RENT, date, repeat })
      assert.deepEqual(datesOf(book.within({ start: '2026-01-01', end: date })), [date])
      for (let period = periodOf(repeat, date), count = 0; count < 30; period = nextPeriod(period), count++) {
        assert.equal(book.within(period).length, 1, `${date} in ${period.start}`)
      }
    }), SEEDED)
  })

  test('every pay frequency sees the same occurrences, each in one period', () => {
    fc.assert(fc.property(anyTerms, fc.constantFrom(...PERIOD_KINDS), (terms, kind) => {
      const book = bookWith(terms)
      const periods = [periodOf(kind, terms.date)]
      while (periods.length < 20) periods.push(nextPeriod(periods.at(-1)))
      assert.deepEqual(periods.flatMap(book.within), book.within({ start: periods[0].start, end: periods.at(-1).end }))
    }), SEEDED)
  })
})

describe('changing a recurring line', () => {
  test('this time only leaves every other month alone', () => {
    const book = bookWith(RENT)
    book.commit(changeOnce(book.on('2027-02-05'), book.history(), { amount: 450_000 }))
    book.commit(changeOnce(book.on('2027-03-05'), book.history(), { skipped: true }))
    assert.deepEqual(pesosOf(book.within(untilApril)), [5000, 4500, 5000])
  })

  test('one occurrence moved to another month counts there alone', () => {
    const book = bookWith(RENT)
    book.commit(changeOnce(book.on('2027-02-05'), book.history(), { date: '2027-01-30' }))
    assert.deepEqual(datesOf(book.within(periodOf('month', '2027-01-01'))), ['2027-01-05', '2027-01-30'])
    assert.deepEqual(book.within(periodOf('month', '2027-02-01')), [])
  })

  test('from now on replaces later changes and this time’s own amount', () => {
    const book = bookWith(RENT)
    book.commit(changeOnward(book.on('2027-04-05'), book.history(), { ...RENT, date: '2027-04-05', amount: 700_000 }))
    book.commit(changeOnce(book.on('2027-03-05'), book.history(), { amount: 100, paid: true }))
    book.commit(changeOnward(book.on('2027-03-05'), book.history(), { ...RENT, date: '2027-03-05', amount: 550_000 }))
    assert.deepEqual(pesosOf(book.within(untilApril)), [5000, 5000, 5500, 5500])
    assert.equal(book.on('2027-03-05').paid, true)
  })

  for (const day of ['02', '20']) {
    test(`moving the day to the ${day} from March on counts March once`, () => {
      const book = bookWith(RENT)
      book.commit(changeOnward(book.on('2027-03-05'), book.history(), { ...RENT, date: `2027-03-${day}` }))
      assert.deepEqual(datesOf(book.within(untilApril)), ['2027-01-05', '2027-02-05', `2027-03-${day}`, `2027-04-${day}`])
    })
  }

  test('a line moved onto a day that was once skipped shows there', () => {
    const book = bookWith(RENT)
    book.commit(changeOnce(book.on('2027-02-05'), book.history(), { skipped: true }))
    book.commit(changeOnward(book.on('2027-01-05'), book.history(), { ...RENT, date: '2027-02-05' }))
    assert.deepEqual(datesOf(book.within(untilApril)), ['2027-02-05', '2027-03-05', '2027-04-05'])
  })

  test('ending keeps earlier months, and ending at the first removes the line', () => {
    const book = bookWith(RENT)
    book.commit(endOnward(book.on('2027-03-05'), book.history()))
    assert.deepEqual(datesOf(book.within(YEAR)), ['2027-01-05', '2027-02-05'])
    book.commit(endOnward(book.on('2027-01-05'), book.history()))
    assert.equal(book.history().line, undefined)
  })

  test('a new amount from any occurrence on changes no date and nothing before it', () => {
    fc.assert(fc.property(anyTerms, fc.nat(), (terms, pick) => {
      const book = bookWith(terms)
      const range = { start: terms.date, end: addDays(terms.date, 500) }
      const before = book.within(range)
      const chosen = before[pick % before.length]
      book.commit(changeOnward(chosen, book.history(), termsFrom({ ...answersFrom(chosen), amount: 100 }, chosen)))
      assert.deepEqual(datesOf(book.within(range)), datesOf(before))
      assert.deepEqual(pesosOf(book.within(range)), before.map(({ on }) => (on < chosen.on ? 5000 : 1)))
    }), SEEDED)
  })
})
