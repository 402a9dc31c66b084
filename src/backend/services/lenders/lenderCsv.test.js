import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { CsvProblem } from './lenderColumns.js'
import { readLenderCsv } from './lenderCsv.js'

const ENTRIES = [
  { name: 'Piña Lending, Inc.', aliases: ['PiñaCash', 'Piña Pay'], registrationStatus: 'not_found', checkedOn: '2026-08-14' },
  { name: 'Beta Corp doing business under the name of BetaGo', aliases: ['Beta Corp'] }
]

test('a list reads the same however it was saved', () => {
  const beta = ENTRIES[1].name
  for (const text of [
    `Name,Aliases,Status,Checked\n"Piña Lending, Inc.",PiñaCash; Piña Pay,not_found,2026-08-14\n${beta},,,`,
    `Lenders, 2026\r\n\r\n COMPANY NAME ;App names;STATUS;Date checked\r\nPiña Lending, Inc.;"PiñaCash;Piña Pay";Not found;Aug 14, 2026\r\n;;;\r\n${beta};N/A;-\r\n`,
    `as of\tapp\tlender\tstatus\n14/08/2026\tPiñaCash\tPin\u0303a  Lending, Inc.\n\tPiña Pay\tPIÑA LENDING INC\tNOT FOUND\n\t\t${beta}`
  ]) assert.deepEqual(readLenderCsv(text), { entries: ENTRIES, footnotes: [], unusedHeadings: [] })
})

test('a spreadsheet\'s title, error values and totals become no lenders', () => {
  const { entries, footnotes } = readLenderCsv('Company,,\n,,\nName,Apps,Reg. no.\nTotal Cash Inc,#N/A,\'0123\nTotal,1,\nSource: SEC,,')
  assert.deepEqual(entries, [{ name: 'Total Cash Inc', registrationNote: 'SEC registration no. 0123, as given in an imported list.' }])
  assert.deepEqual(footnotes, ['Total', 'Source: SEC'])
})

test('dates are read as spreadsheets write them, in the order that their column shows', () => {
  function daysIn (...cells) {
    const rows = cells.map((cell, index) => `Lender ${index}\t${cell}`)
    return readLenderCsv(['Name\tChecked', ...rows].join('\n')).entries.map(entry => entry.checkedOn)
  }
  assert.deepEqual(daysIn('8/4/2026', '8/14/26'), ['2026-08-04', '2026-08-14'])
  assert.deepEqual(daysIn('04.08.2026', '14.08.2026'), ['2026-08-04', '2026-08-14'])
  assert.deepEqual(new Set(daysIn('4-Sep-26', 'Friday, September 4, 2026', 'Sept. 4, 2026', '2026-09-04 00:00:00')), new Set(['2026-09-04']))
  assert.throws(() => daysIn('8/14/2026', '14/8/2026', '8/4/2026'), /Row 4: .*could be/)
})

test('what cannot be read safely is refused with its row', () => {
  for (const [text, message] of [
    ['Pangalan\nAlpha', /No column is headed/],
    ['Name,Checked\nAlpha,01/02/2026', /Row 2: .*could be/],
    ['Name,Status\nAlpha,maybe', /Row 2: "maybe" is not one of/],
    ['Name,Apps\nAlpha, Inc.,AlphaCash', /Row 2: It has more cells/],
    ['Name,Apps,,\nAlpha, Inc.,AlphaCash,', /Row 2: It has more cells/],
    ['Name,Reg. no.\nAlpha,2.02109E+12', /Row 2: A spreadsheet rounded/],
    ['Name,Apps\n"Alpha,x\nBeta,y', /Row 2: a quotation mark/],
    ['Name,Status\nAlpha,registered\nalpha,revoked', /Row 3: .*listed earlier/],
    [['Name,App', ...Array.from({ length: 31 }, (_, index) => `Alpha,App ${index}`)].join('\n'), /Row 32: aliases: Use at most 30/],
    ['Name,Link\nAlpha,javascript:alert(1)', /Row 2: links/]
  ]) assert.throws(() => readLenderCsv(text), message)
})

test('any text gives entries or a clear problem', () => {
  const piece = fc.constantFrom('Name', 'Apps', 'Checked', 'Status', ',', ';', '"', '\n', '\r', '\0', 'Alpha', '(formerly x)', '1/2', ' ')
  fc.assert(fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), pieces => {
    try {
      return readLenderCsv(`Name${pieces.join('')}`).entries.every(entry => entry.name && !JSON.stringify(entry).includes('\\u0000'))
    } catch (error) {
      return error instanceof CsvProblem
    }
  }), { seed: 1, numRuns: 500 })
})
