import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import fc from 'fast-check'
import { say } from '../../words.js'
import { sumBy } from '../../money.js'
import { periodOf } from '../../periods.js'
import { findProblems } from '../../records/fields.js'
import { CATEGORIES } from '../categories.js'
import { groupByCategory } from '../listing.js'
import { costOf } from '../pricing.js'
import { groceryLineSchema } from '../records.js'
import { writeList } from '../sharedList.js'
import { UNIT_NAMES } from '../units.js'
import { readList } from './readList.js'

const CONTEXT = { memory: new Map(), schoolDays: 11_000 }
const itemsIn = text => readList(text, CONTEXT).readings.map(reading => reading.item)
const namesIn = text => itemsIn(text).map(item => item.name)

test('bullets, numbering, chat stamps, bold, columns, sums, blank lines and line endings change nothing', () => {
  const clean = itemsIn('1.5 kg manok 205\nitlog x12\nkamatis ₱20')
  const pastes = [
    '- 1.5 kg manok 205\r\n\r\n• itlog x12\r\n* kamatis ₱20\r\n',
    '1. 1.5 kg manok 205\n2) itlog x12\n(3) kamatis ₱20',
    '\ufeff- [ ] 1.5\u00a0kg manok 205\n✅ itlog x12\n🍅 kamatis ₱20',
    '[10:32, 1/6/2027] Mama: 1.5 kg manok 205\n1/6/27, 10:33 AM - Mama: itlog x12\n3️⃣ kamatis ₱20',
    '1.5 kg manok 205, itlog x12 at kamatis ₱20',
    '*FOOD*\n1.5 kg *manok* 205\n_itlog_ x12\n**kamatis** ₱20\n-------\nSubtotal: ₱327.50\nbudget 500',
    'Item,Qty,Price\nmanok,1.5,205\nitlog,12,pcs\nkamatis ₱20'
  ]
  assert.deepEqual(clean.map(costOf), [30_750, 0, 2000])
  for (const paste of pastes) assert.deepEqual(itemsIn(paste), clean, paste)
})

test('numbering with no mark or no space is no quantity, and amounts that happen to count up stay amounts', () => {
  const quantitiesIn = text => itemsIn(text).map(item => item.quantity / 1000)
  assert.deepEqual(quantitiesIn('1 bigas\n2 toyo\n3- suka\n4 12 itlog'), [1, 1, 1, 12])
  assert.deepEqual(quantitiesIn('1.bigas\n2.toyo\n3.2 kg manok\n4.suka'), [1, 1, 2, 1])
  assert.deepEqual(quantitiesIn('1 kg bigas\n2 lata sardinas\n3 itlog\n4 tokwa'), [1, 2, 3, 4])
  assert.deepEqual(quantitiesIn('1 toyo\n2.5 kg manok\n3 itlog\n4 tokwa'), [1, 2.5, 3, 4])
  assert.deepEqual(quantitiesIn('1 1/2 baboy\n2 toyo\n3 itlog\n4 tokwa'), [1.5, 2, 3, 4])
})

test('every worked line has its one right reading', () => {
  const cases = JSON.parse(readFileSync(new URL('../../../../test/cases/grocery-lines.json', import.meta.url)))
  for (const { text, items, total, name, quantity, notUnit } of cases) {
    const read = itemsIn(text)
    assert.deepEqual([read.length, sumBy(read, costOf)], [items, total], text)
    if (name) assert.equal(read.at(-1).name, name)
    if (quantity) assert.equal(read.at(-1).quantity, quantity * 1000, text)
    if (notUnit) assert.notEqual(read.at(-1).unit, notUnit, text)
  }
})

test('a table is read by its headings, whatever its order, separator, title or sums', () => {
  const clean = itemsIn('Item,Qty,Unit,Price\nBigas,5,kg,52.50\n"Sabon, puti",2,pcs,25.75')
  assert.deepEqual(clean.map(item => [item.name, costOf(item)]), [['Bigas', 26_250], ['Sabon, puti', 5150]])
  const tables = [
    'Grocery ng Enero;;;\r\n\r\nPRESYO (₱);Dami;Unit;Bilihin\r\n52,50;5;kg;Bigas\r\n;;;\r\n25,75;2;pcs;Sabon, puti\r\n314;;;Kabuuan',
    'No.\tItem\tQty\tUnit price\tTotal\n1\tBigas\t5 kg\t₱52.50\t262.50\n2\tSabon, puti\t2 pcs\t₱25.75\t51.50\nTotal\t\t\t\t314'
  ]
  for (const table of tables) assert.deepEqual(itemsIn(table), clean, table)
})

test('a heading may be a phrase and name a unit, and a chat may have turned the tabs into spaces', () => {
  const clean = itemsIn('Kamatis 2 kg @80')
  const tables = [
    'Grocery item\tKilos\tPrice per kilo\nKamatis\t2\t80',
    'Item #,Commodity,Weight (kg),Price/kg\n1,Kamatis,2,80',
    'Bilihin|Amount|Unit cost\nKamatis|2 kg|80',
    'Item Price Qty Unit Total\nKamatis 80 2 kg 160'
  ]
  for (const table of tables) assert.deepEqual(itemsIn(table), clean, table)
  assert.deepEqual(namesIn('Item,Brand,Price\nSardinas,555,25\nSardinas,Ligo,24'), ['Sardinas 555', 'Sardinas Ligo'])
})

test('the names are found under a blank or unknown heading, and a table without any is refused', () => {
  const clean = itemsIn('Item,Price,Qty\nBigas,52,2\nItlog,8,12')
  const tables = [
    '\tPrice\tQty\nBigas\t52\t2\nItlog\t8\t12',
    'Ulam,Presyo,Dami\nBigas,52,2\nItlog,8,12',
    ';Price;Qty;Kailangan\n1;52;2;Bigas\n2;8;12;Itlog'
  ]
  for (const table of tables) assert.deepEqual(itemsIn(table), clean, table)
  for (const table of ['Qty\tPrice\n2\t52', 'Qty,Unit,Price\n2,kg,52', 'Qty Price\n2 52']) {
    assert.match(say(readList(table, CONTEXT).problem), /no item names/, table)
  }
})

test('a sum is no item, however its amount is written', () => {
  for (const sum of ['total 1.2k', 'budget 2k', 'Total: 500 pesos', '- Total 500']) {
    assert.deepEqual(namesIn(`bigas\n${sum}`), ['bigas'], sum)
  }
})

test('a row is marked when its total disagrees, or a number of it was not read', () => {
  const rowOf = table => readList(table, CONTEXT).readings[0]
  const { item, other, doubtful } = rowOf('Item,Qty,Price,Discount,Total\nSabon,3,30,10,80')
  assert.deepEqual([costOf(item), costOf(other), doubtful], [8000, 9000, true])
  for (const table of ['Item,Qty,Puregold\nItlog,12,9', 'Item,Qty,Old price,New price\nItlog,12,8,9']) {
    assert.ok(rowOf(table).problem, table)
  }
})

test('a word typed alone is an item, even one that could be a heading or a sum', () => {
  assert.deepEqual(['Food', 'total 300', 'budget 500'].flatMap(namesIn), ['Food', 'total 300', 'budget'])
})

test('a comma or "and" splits items, but not an item from its amount or its remark', () => {
  assert.deepEqual(namesIn('bigas, 2 kg, 52\ngatas, yung maliit\n2 pork and beans\nasin and paminta'),
    ['bigas', 'gatas, yung maliit', 'pork and beans', 'asin', 'paminta'])
})

test('a category heading files what follows, and every other line is an item', () => {
  const { readings, headings } = readList('Baon:\nitlog\nSa palengke:\nsibuyas\nwag kalimutan ang sukli\n???\nTotal: 500', CONTEXT)
  assert.deepEqual(headings, ['Baon:', 'Sa palengke:', 'Total: 500'])
  assert.deepEqual(readings.map(({ item }) => `${item.name} ${item.category}`),
    ['itlog baon', 'sibuyas food', 'wag kalimutan ang sukli food', '??? food'])
})

test('an aisle is a heading with a colon, and an item without one', () => {
  assert.deepEqual(namesIn('Gulay:\nsitaw\nDe lata:\nsardinas\nisda'), ['sitaw', 'sardinas', 'isda'])
})

test('a line that only starts like a title keeps its items, and baon stays baon under any heading', () => {
  assert.deepEqual(namesIn('Grocery list\nGrocery list: bigas, itlog'), ['Grocery list: bigas', 'itlog'])
  assert.equal(itemsIn('Food:\nbaon 50 x 10')[0].category, 'baon')
})

test('a line too long for one name loses no word', () => {
  const line = 'pakibili na rin yung sinabi ko kahapon '.repeat(8).trim()
  assert.equal(namesIn(line).join(' '), line)
})

test('a paste past the limits is refused with the reason', () => {
  assert.match(say(readList('bigas\n'.repeat(501), CONTEXT).problem), /up to 500 items/)
  assert.match(say(readList('x'.repeat(50_001), CONTEXT).problem), /too much text/)
})

test('any line gives at least one item that can be saved', () => {
  const piece = fc.oneof(
    fc.constantFrom('bigas', 'baon', 'itlog', 'kg', 'g', 'x', '@', '₱', 'for', '/', '1/2', '½', '0', '3', '52', '1,5', '99999', '999999999', '.', ',',
      ' at ', '=', '(', ')', '-', 'isa', 'days', 'k', '☐ ', ' — ', 'each', 'in all', 'constructor', 'pabili', 'po', '\u0301', '\ud83c', '🍅'),
    fc.string({ unit: 'binary', maxLength: 4 }))
  const line = fc.array(fc.tuple(piece, fc.constantFrom('', ' ', ' ')), { maxLength: 12 }).map(pairs => pairs.flat().join(''))
  fc.assert(fc.property(line, text => {
    const items = itemsIn(text)
    if (/[a-z0-9]/.test(text)) assert.notEqual(items.length, 0)
    for (const item of items) assert.equal(findProblems(groceryLineSchema, item), null)
  }), { seed: 4, numRuns: 2000 })
})

test('long runs of one character are read to the end', { timeout: 20_000 }, () => {
  for (const run of ['1', '1,', '-', '- ', '(', '☐ — 1', 'a at ', ', ', ' po', '[1:11', '.', ' *a', 'a,1']) {
    const { readings, problem } = readList(run.repeat(Math.floor(50_000 / run.length)), CONTEXT)
    assert.ok(readings?.length > 0 || problem, run)
  }
})

test('a shared list pastes back in as the same list', () => {
  const price = fc.option(fc.record({ amount: fc.nat(5_000_000), basis: fc.constantFrom('unit', 'line') }), { nil: undefined })
  const item = fc.record({
    name: fc.constantFrom('Bigas', '555 sardines', 'Coke 1.5L', 'asin, paminta at 2 suka', 'Piña — hinog', '₱20 load', 'Baon:', 'Total 5', '1. lapis'),
    category: fc.constantFrom(...CATEGORIES),
    quantity: fc.oneof(fc.integer({ min: 1, max: 2_000_000 }), fc.constantFrom(500, 1000, 1750)),
    unit: fc.constantFrom(undefined, ...UNIT_NAMES),
    store: fc.constantFrom(undefined, 'Palengke', 'SM (2nd floor), Cubao'),
    bought: fc.boolean(),
    estimate: price,
    paid: price
  }).map(({ estimate, paid, ...fields }) => {
    const counted = fields.bought ? paid : undefined
    return { ...fields, price: estimate?.amount, priceFor: estimate?.basis, paid: counted?.amount, paidFor: counted?.basis }
  })
  fc.assert(fc.property(fc.array(item, { minLength: 1, maxLength: 12 }), items => {
    const text = writeList(periodOf('cutoff', '2027-01-15'), items)
    assert.deepEqual(itemsIn(text), groupByCategory(items).flatMap(group => group.items))
  }), { seed: 8, numRuns: 300 })
})
