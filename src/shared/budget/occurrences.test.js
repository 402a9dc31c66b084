import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { PAY_CYCLES } from '../../../test/support/payCycles.js'
import { plainRecords } from '../../../test/support/plainRecords.js'
import { addDays } from '../calendar.js'
import { PERIOD_KINDS, USUAL_CYCLES, nextPeriod, periodOf } from '../periods.js'
import { addLine, changeOnce, changeOnward, endOnward } from './lineChanges.js'
import { answersFrom, termsFrom } from './lineTerms.js'
import { occurrencesIn } from './occurrences.js'
import { LINE_REPEATS } from './records.js'

const SEEDED = { seed: 4, numRuns: 150 }
const YEAR = { start: '2027-01-01', end: '2027-12-31' }
const RENT = { category: 'recurring', label: 'Rent', amount: 500_000, date: '2027-01-05', repeat: 'month' }

const termsFor = (answers, edited, payCycles = USUAL_CYCLES.cutoff) => termsFrom(answers, { edited, payCycles })

/** One line and its changes. */
function bookWith (terms) {
  const { list, book, commit } = plainRecords()
  const history = () => ({ line: list('budgetLines')[0], revisions: list('budgetRevisions'), exceptions: list('budgetExceptions') })
  const within = range => occurrencesIn(book(), range)
  const on = day => within({ start: day, end: day })[0]
  const edit = (day, answers) => commit(changeOnward(on(day), history(), termsFor({ ...answersFrom(on(day)), ...answers }, on(day))))

  commit(addLine('line', terms))
  return { commit, history, within, on, edit }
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
    const mayOf = onLastDay => datesOf(bookWith(termsFor({ ...RENT, date: '2027-04-30', onLastDay })).within(periodOf('month', '2027-05-01')))
    assert.deepEqual([mayOf(false), mayOf(true)], [['2027-05-30'], ['2027-05-31']])
  })

  test('pay that starts on February’s last day goes on to the 15th and 30th', () => {
    const pay = { ...RENT, date: '2027-02-28', repeat: 'cutoff' }
    assert.deepEqual(datesOf(bookWith(pay).within(untilApril)), ['2027-02-28', '2027-03-15', '2027-03-30', '2027-04-15', '2027-04-30'])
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

  test('lines repeat daily and every two weeks', () => {
    const january = periodOf('month', '2027-01-01')
    assert.deepEqual(datesOf(bookWith({ ...RENT, repeat: 'twoWeeks' }).within(january)), ['2027-01-05', '2027-01-19'])
    assert.equal(bookWith({ ...RENT, repeat: 'day' }).within(january).length, 27)
  })

  test('a twice-a-month line falls once in each of the borrower’s own cutoffs', () => {
    const cycles = [PAY_CYCLES['on the 10th and 25th'], { every: 'halfMonth', days: [5, 25] }, PAY_CYCLES['on the 13th and 28th']]
    fc.assert(fc.property(anyDay, fc.constantFrom(...cycles), (date, cycle) => {
      const book = bookWith(termsFor({ ...RENT, date, repeat: 'cutoff' }, undefined, [cycle]))
      for (let period = periodOf([cycle], date), count = 0; count < 30; period = nextPeriod(period), count++) {
        assert.equal(book.within(period).length, 1, `${date} in ${period.start}`)
      }
    }), SEEDED)
  })

  test('a day counts its recorded takings, ₱0 included, and otherwise the usual amount, marked as assumed', () => {
    const book = bookWith({ category: 'income', label: 'Pasada', amount: 60_000, date: '2027-01-04', repeat: 'day' })
    book.commit(changeOnce(book.on('2027-01-04'), book.history(), { amount: 0 }))
    book.commit(changeOnce(book.on('2027-01-05'), book.history(), { amount: 75_000 }))
    const days = () => book.within({ start: '2027-01-04', end: '2027-01-06' }).map(({ amount, assumed }) => [amount / 100, assumed])
    assert.deepEqual(days(), [[0, false], [750, false], [600, true]])
    book.edit('2027-01-05', { amount: 50_000 })
    assert.deepEqual(days(), [[0, false], [750, false], [500, true]])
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

  test('from now on replaces this time’s own amount, and leaves a later raise', () => {
    const book = bookWith(RENT)
    book.commit(changeOnward(book.on('2027-04-05'), book.history(), { ...RENT, date: '2027-04-05', amount: 700_000 }))
    book.commit(changeOnce(book.on('2027-03-05'), book.history(), { amount: 100, paid: true }))
    book.commit(changeOnward(book.on('2027-03-05'), book.history(), { ...RENT, date: '2027-03-05', amount: 550_000 }))
    assert.deepEqual(pesosOf(book.within(untilApril)), [5000, 5000, 5500, 7000])
    assert.equal(book.on('2027-03-05').paid, true)
  })

  const MAY_TO_JULY = { start: '2027-05-01', end: '2027-07-31' }

  test('a line ended from June stays ended when it is renamed or moved from May', () => {
    const book = bookWith(RENT)
    book.commit(endOnward(book.on('2027-06-05'), book.history()))
    book.edit('2027-05-05', { label: 'Upa' })
    assert.deepEqual(book.within(MAY_TO_JULY).map(({ label }) => label), ['Upa'])
    book.edit('2027-05-05', { date: '2027-05-02' })
    assert.deepEqual(datesOf(book.within(MAY_TO_JULY)), ['2027-05-02'])
  })

  for (const from of ['2027-01-05', '2027-05-05']) {
    test(`a raise from June stands when the line is marked a bill from ${from}`, () => {
      const book = bookWith(RENT)
      book.edit('2027-06-05', { amount: 600_000 })
      book.edit(from, { isBill: true })
      assert.deepEqual(book.within(MAY_TO_JULY).map(({ amount, terms }) => [amount / 100, terms.isBill]), [[5000, true], [6000, true], [6000, true]])
    })
  }

  test('a raise from June follows a line that is moved to another day from May', () => {
    const book = bookWith(RENT)
    book.edit('2027-06-05', { amount: 600_000 })
    book.edit('2027-05-05', { date: '2027-05-02' })
    assert.deepEqual(datesOf(book.within(MAY_TO_JULY)), ['2027-05-02', '2027-06-02', '2027-07-02'])
    assert.deepEqual(pesosOf(book.within(MAY_TO_JULY)), [5000, 6000, 6000])
  })

  test('a move from June keeps its own day, once a month, when May is moved too', () => {
    const book = bookWith(RENT)
    book.edit('2027-06-05', { date: '2027-06-20' })
    book.edit('2027-05-05', { date: '2027-05-02' })
    assert.deepEqual(datesOf(book.within(MAY_TO_JULY)), ['2027-05-02', '2027-06-20', '2027-07-20'])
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
      book.commit(changeOnward(chosen, book.history(), termsFor({ ...answersFrom(chosen), amount: 100 }, chosen)))
      assert.deepEqual(datesOf(book.within(range)), datesOf(before))
      assert.deepEqual(pesosOf(book.within(range)), before.map(({ on }) => (on < chosen.on ? 5000 : 1)))
    }), SEEDED)
  })
})
