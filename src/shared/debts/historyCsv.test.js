import assert from 'node:assert/strict'
import { test } from 'node:test'
import Papa from 'papaparse'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { historyCsv } from './historyCsv.js'

test('the history keeps amounts as numbers and typed text as inert text', () => {
  const book = openDebt({ lenderName: '=HYPERLINK("x"), Niño' })
    .pay({ amount: pesos(1500.5), method: 'gcash', reference: '0012345678901234', note: '-1+2\n"two" lines' })
  const csv = historyCsv([book.debt])
  assert.equal(csv[0], '\ufeff')
  assert.deepEqual(Papa.parse(csv).data[2], [
    '\'=HYPERLINK("x"), Niño', '2027-01-06', 'Payment', '1500.50', '-1500.50', '8499.50', '2027-01-20', 'On time', 'GCash',
    'Ref 0012345678901234', '\'-1+2\n"two" lines', '', ''
  ])
})

test('an extension has both its dates, and a run of late charges its first and last day', () => {
  const book = openDebt({ late: { amountADay: pesos(10) } }).on('2027-01-26').extend({ dueOn: '2027-01-20', movedTo: '2027-02-03' })
  const [, run, extension] = Papa.parse(historyCsv([book.debt]), { header: true }).data
  assert.deepEqual([run['Charged from'], run.Date, run['Amount (PHP)']], ['2027-01-21', '2027-01-26', '60.00'])
  assert.deepEqual([extension['For due'], extension['Moved to']], ['2027-01-20', '2027-02-03'])
})
