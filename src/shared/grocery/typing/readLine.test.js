import assert from 'node:assert/strict'
import { test } from 'node:test'
import { say } from '../../words.js'
import { nameKey } from '../../text.js'
import { costOf } from '../pricing.js'
import { describeLine } from '../wording.js'
import { packOf } from './packs.js'
import { readLine } from './readLine.js'

const read = (text, ...remembered) =>
  readLine(text, { memory: new Map(remembered.map(line => [nameKey(line.name), line])), schoolDays: 11_000 })

const said = ({ item }) => `${item.name}: ${describeLine(item)}`

const SPELLINGS = {
  'bigas: 2 kg at ₱52.00 a kilo': [
    '2 kg bigas 52', '2kg bigas @52', 'bigas 2 kilos P52.00', 'bigas - 2kls - php 52', 'bigas (2kg) ₱52', 'bigas, 2 kg, 52',
    'bigas\t2\tkg\t52', 'bigas 2 x 52', 'bigas 2k x 52', 'bigas 52/kg 2 kg', 'bigas2kg 52', '2 kg bigas @52 = 104',
    'pabili po ng dalawang kilo ng bigas 52 ang kilo', '2 KG bigas 52 pesos per kilo'
  ],
  'baboy: 1/2 kg at ₱320.00 a kilo': [
    '1/2 kilo baboy @320', '½ kl baboy 320/kl', 'kalahating kilo ng baboy 320', '.5 kg baboy 320', '0,5 kg baboy 320',
    'half a kilo of baboy at 320', '1/2 baboy 320'
  ],
  'manok: 1 1/2 kg': ['1 1/2 kg manok', '1½kg manok', '1-1/2 kilo manok', "isa't kalahating kilo manok", 'manok 1.5 kg po'],
  'itlog: 12 piraso at ₱8.50 each': [
    'itlog x12 ₱8.50', '12 itlog 8.50', 'itlog 12 x 8.50', 'itlog 8.50 x 12', 'itlog ₱8.50 × 12', 'itlog 12pcs 8.50 isa',
    '12x itlog tig-8.50', 'itlog 12 piraso 8.50 each', '1 dosena itlog @8.50', 'isang dosenang itlog 8.50/pc'
  ],
  'itlog: 1 dosena at ₱108.00 a dosena': ['1 dosena itlog 108'],
  'kamatis: ₱20.00 worth': ['kamatis ₱20', 'kamatis 20', '20 pesos kamatis', '₱20 worth of kamatis', 'bente pesos na kamatis', 'kamatis 20 lang'],
  'mansanas: 3 piraso for ₱100.00': ['mansanas 3 for ₱100', '3 for 100 mansanas', '3 mansanas for 100', 'mansanas 3/100', 'mansanas tatlo 100'],
  'mansanas: 6 piraso for ₱200.00': ['6 mansanas 3 for 100'],
  'baboy: 250 g at ₱320.00 a kilo': ['250 g baboy at ₱320 a kilo', 'baboy 250 grams @320'],
  'bigas: 5 kg for ₱260.00': ['5kg bigas 260', 'bigas 5 kilos - ₱260', '5 bigas 260', 'bigas 5 kg.....260'],
  'giniling: 1/4 kg for ₱90.00': ['1/4 giniling 90'],
  'sibuyas: 1/4 kg for ₱40.00': ['1/4 kl sibuyas 40'],
  'itlog: 12 piraso for ₱102.00': ['itlog 12 pcs 102', 'itlog x12 ₱102'],
  'pandesal: 20 piraso for ₱50.00': ['pandesal 20 pcs 50'],
  'sardinas: 3 lata for ₱75.00': ['3 sardinas 75'],
  'baon: 11 days for ₱500.00': ['baon 500'],
  'sabon: 2 piraso at ₱25.00 each': ['sabon 25 x2', 'sabon 2x25', 'sabon 2 x 25'],
  'baboy: 250 g for ₱80.00': ['250g baboy 80'],
  'bigas: 25 kg for ₱1,250.00': ['bigas 25kg 1,250'],
  'baon: 10 days at ₱50.00 a day': ['baon 50 x 10 days', 'baon 50 x 10', 'baon 10 x 50', 'baon ₱50 x 10', 'baon 50 kada araw 10 araw'],
  'baon ni Ana: 11 days at ₱50.00 a day': ['baon ni Ana 50', 'baon ni Ana 50/day', 'baon ni Ana 250 per week', 'baon ni Ana 50 araw-araw'],
  'kangkong: 2 tali at ₱15.00 a tali': ['dalawang tali kangkong tig-15', '2 kangkong 15'],
  'sardinas: 3 lata': ['sardinas 3', '3 cans sardinas', 'bili ka ng tatlong lata ng sardinas'],
  'eggs: 1 dosena': ['a dozen eggs'],
  'kamatis: 3': ['3 kamatis'],
  'Coke 1.5L: 1 bote at ₱75.00 a bote': ['Coke 1.5L 75'],
  'toyo 350ml: 2 bote at ₱25.00 a bote': ['2 bote toyo 350ml 25', 'toyo 350ml x2 25'],
  '555 sardines: 1 lata at ₱25.00 a lata': ['555 sardines 25'],
  'kape 3 in 1: 10 sachet at ₱8.00 a sachet': ['10 sachet kape 3 in 1 @8'],
  'diaper size 4: 2 pack at ₱399.00 a pack': ['diaper size 4 2 packs 399'],
  'C2 apple: 2 bote': ['C2 apple 2 bote'],
  'manok: 2 1/2 kg': ["dalawa't kalahating kilo manok", '2 kilo at kalahati manok', 'dalawat kalahating kilo manok', 'two and a half kilos manok'],
  'kamatis: ₱25.00 worth': ['bente singko pesos na kamatis', 'kamatis sa halagang 25'],
  'baboy: ₱200.00 worth': ['dalawang daang piso na baboy'],
  'itlog: 12 piraso at ₱8.00 each': ['labindalawang itlog tig-otso', 'labing-dalawang itlog 8 isa'],
  'tilapia: 1/2 kg for ₱75.00': ['tilapia 75 1/2 kilo', 'P75 ½ kg tilapia'],
  'baon: 10 days at ₱100.00 a day': ['baon 2 anak 50 x 10 days', 'baon 2 x 50 x 10', 'baon 50 x 2 x 10 days', 'baon 100 x 2 weeks'],
  'baon ni Ana at Jun: 10 days at ₱100.00 a day': ['baon ni Ana at Jun 50 each x 10'],
  'baon ni Jun: 11 days for ₱500.00': ['baon ni Jun = 500', 'baon ni Jun 500 per cutoff'],
  'gatang bigas: 3 at ₱20.00 each': ['3 gatang bigas 20'],
  'itlog: 6 piraso at ₱10.00 each': ['itlog 6 tigsasampu', 'anim na itlog tigsampu', '6 itlog tig-dyis'],
  'luya: ₱35.00 worth': ["tatlumpu't limang pisong luya", 'trenta y singko na luya'],
  'mais: 3 piraso for ₱100.00': ['tatlo isang daan mais', 'tatlo 100 na mais'],
  'bigas: 1/2 sako for ₱700.00': ['kalahating sako bigas 700'],
  'Milo 24g: 12 piraso for ₱108.00': ['Milo 24g 12 pcs 108'],
  'bangus 2 pcs: 1.2 kg at ₱220.00 a kilo': ['bangus 2 pcs 1.2kg @220', 'bangus 2 pcs 1.2 kilo 220/kg'],
  'asukal 1kg: 2 piraso at ₱85.00 each': ['asukal 1kg 2 pcs @85'],
  'gasul: 1 tangke at ₱1,000.00 a tangke': ['gasul ₱1k', 'gasul 1,000', 'gasul php 1k', 'gasul @1k'],
  'gatas: 1 pack at ₱1,200.00 a pack': ['gatas 1.2k', 'gatas - 1.2K', 'gatas @1.2k', 'gatas 1.2k pesos'],
  'gatas: 2 pack for ₱1,200.00': ['gatas 2 for 1.2k'],
  'gatas 1.2k: 1 pack at ₱950.00 a pack': ['gatas 1.2k 950'],
  'bigas: 25 kg for ₱1,300.00': ['bigas 25kg 1.3k', 'bigas 25k 1.3k'],
  'bigas: 1 sako at ₱2,500.00 a sako': ['bigas 1 sako 2.5k', 'bigas 2.5k/sako'],
  'baon: 11 days at ₱200.00 a day': ['baon 1k per week'],
  'kandila (4pcs): 2 piraso at ₱55.75 each': ['2 kandila (4pcs) 55.75', 'kandila (4pcs) x2 55.75', 'kandila (4pcs) 2 @55.75'],
  'kandila (pack of 4): 1 piraso at ₱55.75 each': ['kandila (pack of 4) 55.75'],
  'itlog (30pcs): 1 tray at ₱240.00 a tray': ['itlog (30pcs) 1 tray 240'],
  'baon: 5 days at ₱300.00 a day': ['baon (5 days) @300'],
  'manok: 1.2 kg': ['manok 1.2k']
}

for (const [meaning, spellings] of Object.entries(SPELLINGS)) {
  test(`reads every spelling of ${meaning}`, () => {
    for (const spelling of spellings) assert.equal(said(read(spelling)), meaning, spelling)
  })
}

test('1.15 kg at ₱52.50, 250 g at ₱320 a kilo and 3 for ₱100 come to ₱60.38, ₱80.00 and ₱100.00', () => {
  const lines = ['1.15 kg bigas at ₱52.50', '250 g baboy at ₱320 a kilo', 'mansanas 3 for ₱100']
  assert.deepEqual(lines.map(line => costOf(read(line).item)), [6038, 8000, 10_000])
})

test('a line that is not understood is kept whole, with the reason and no price', () => {
  const reasons = {
    'gatas 52,50': /comma needs three digits/,
    'bigas 1.500': /Centavos take two digits/,
    '0 kg bigas': /above zero/,
    'sabon ₱25 ₱30': /more than one price/,
    '12 itlog 100/dosena': /by the dosena/,
    '99999 kg bigas @999999999': /more than ₱999,999,999.99/,
    '2 kg': /names no item/
  }
  for (const [line, reason] of Object.entries(reasons)) {
    const { item, problem } = read(line)
    assert.deepEqual([item.name, item.quantity, item.price], [line, 1000, undefined])
    assert.match(say(problem), reason)
  }
})

test('a bare price offers its other reading, and one that says what it is for does not', () => {
  const { item, other } = read('1/2 kilo baboy 160')
  assert.deepEqual([costOf(item), costOf(other)], [16_000, 8000])
  assert.equal(read('1/2 kilo baboy @320').other, undefined)
  assert.equal(read('1 kg baboy 320').other, undefined)
})

test('a line with two likely readings is marked, and so is a number that nothing explains', () => {
  for (const line of ['danggit 250g @800', '3 toyo 30', 'diaper 30pcs 280', 'tilapia 3pcs 1kg 140']) assert.equal(read(line).doubtful, true, line)
  assert.deepEqual([read('danggit 250g @800').item, read('danggit 250g @800').other].map(costOf), [80_000, 20_000])
  for (const line of ['2 kg bigas 52', '5 kilo dinorado 290', '2 toyo 18.75', 'baon 50', 'baon 2 anak tig-50']) assert.ok(!read(line).doubtful, line)
  assert.match(say(read('100 pandesal').problem), /number was left in the name/)
})

test('a count that may be what one pack holds is marked, unless a known price or a word settles it', () => {
  const costs = {
    'kandila #5 (4pcs) 55.75': [5575, 22_300],
    'kandila [4 pcs.] @55.75': [22_300, 5575],
    'kandila #5 4pcs 55.75': [22_300, 5575],
    'tsaa (25 bags) 89.75': [8975, 224_375],
    'paper plate 25pcs 38': [3800, 95_000],
    '3 sabon 100': [30_000, 10_000]
  }
  for (const [line, expected] of Object.entries(costs)) {
    const { item, other, doubtful } = read(line)
    assert.deepEqual([costOf(item), costOf(other), doubtful], [...expected, true], line)
  }
  const settled = [
    'itlog (12 pcs) 102', 'itlog (12pcs) @8.50', 'itlog (12pcs) x 8.50', 'kandila (4pcs) 25.50 each', 'kandila (4pcs) = 102',
    'kandila (4pcs) @25.50 = 102'
  ]
  for (const line of settled) {
    const { item, doubtful } = read(line)
    assert.deepEqual([costOf(item), Boolean(doubtful)], [10_200, false], line)
  }
})

test('a "k" that could be kilos or thousands of pesos is marked, and offered both ways', () => {
  const costs = { 'gatas 1.2k': [120_000, 0], 'gasul 1k': [0, 100_000] }
  for (const [line, expected] of Object.entries(costs)) {
    const { item, other, doubtful } = read(line)
    assert.deepEqual([costOf(item), costOf(other), doubtful], [...expected, true], line)
  }
  for (const line of ['bigas 5k', 'manok 1.2k', 'gatas @1.2k', 'lpg 11k']) assert.equal(read(line).other, undefined, line)
})

test('baon for two children may be for each or for both', () => {
  const { item, other, doubtful } = read('baon ng 2 anak 50')
  assert.deepEqual([item.price, other.price, doubtful], [10_000, 5000, true])
})

test('the telling word of a name files it', () => {
  const names = ['Sabon panlaba', 'Saba sardines', 'sabon kalamansi', 'manok pang baon']
  assert.deepEqual(names.map(name => read(name).item.category), ['household', 'pantry', 'personal_care', 'food'])
})

test('a pack gives its size by the kilo or litre', () => {
  assert.deepEqual(['555 sardines 155g', 'Coke (1.5L)', 'bigas'].map(packOf),
    [{ product: '555 sardines', amount: 155, unit: 'kg' }, { product: 'Coke', amount: 1500, unit: 'L' }, undefined])
})

test('the catalog sets category and unit in either language, and never a price', () => {
  const filed = ['rice', 'BIGAS', 'tomatoes', 'Surf powder', 'shampoo', 'diaper', 'pamasahe'].map(name => read(name).item)
  assert.deepEqual(filed.map(item => item.category), ['food', 'food', 'food', 'household', 'personal_care', 'baby_kids', 'baon'])
  assert.deepEqual(filed.map(item => item.unit), ['kg', 'kg', 'kg', undefined, 'sachet', 'pack', 'day'])
  assert.ok(filed.every(item => item.price === undefined))
})

test("the borrower's last line comes before the catalog", () => {
  const last = { name: 'Baboy', category: 'pantry', quantity: 2000, unit: 'kg', price: 32_000, store: 'Palengke' }
  assert.equal(said(read('baboy', last)), 'baboy: 2 kg at ₱320.00 a kilo')
  assert.equal(said(read('250 g baboy', last)), 'baboy: 250 g at ₱320.00 a kilo')
  assert.equal(said(read('2 pack baboy', last)), 'baboy: 2 pack')
  assert.equal(said(read('1/2 kilo baboy 165', last)), 'baboy: 1/2 kg for ₱165.00')
  assert.equal(said(read('1/2 kilo baboy 165', { ...last, price: 17_000 })), 'baboy: 1/2 kg at ₱165.00 a kilo')
  assert.equal(said(read('1/2 kilo baboy 330', last)), 'baboy: 1/2 kg at ₱330.00 a kilo')
  assert.deepEqual([read('baboy', last).item.category, read('baboy', last).item.store], ['pantry', 'Palengke'])
})
