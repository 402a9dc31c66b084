// What a table's headings mean, in English or Filipino.
import { foldText } from '../../text.js'
import { tokenize } from './tokens.js'

const PRICE = 'prices?|presyo|costs?|magkano|estimate|srp'
const FOR_ONE = 'unit|each|per|bawat|kada'

// The first that fits wins, so "Total price" is a total and "Unit price" no unit.
const COLUMNS = Object.entries({
  ignored: '^(?:(?:item|line|row) )?(?:no|num|id|code|sku|barcode)$|^$|date|petsa',
  quantity: 'qty|quantity|dami|ilan|bilang|count|weight|timbang|how many|(?:no|number) of',
  total: '(?:sub|line)?total\\w*|amount|halaga|kabuuan\\w*',
  unitPrice: `(?:${FOR_ONE}) ?(?:${PRICE})|(?:${PRICE}) ?(?:${FOR_ONE})\\w*|^each|^srp|^per`,
  price: PRICE,
  size: '(?:pack)?size|laki',
  unit: 'units?|uom|sukat|yunit',
  category: 'category|kategorya|uri|type',
  brand: 'brand|tatak',
  store: 'store|tindahan',
  name: '(?:item)?name|items?|products?|description|particulars|commodity|bilihin|bibilhin|pangalan|produkto|aytem'
}).map(([kind, words]) => ({ kind, words: new RegExp(`(?:^|\\b)(?:${words})(?:\\b|$)`) }))

const wordsOf = heading =>
  foldText(heading.normalize('NFKC')).replace('/', ' per ').replace('#', ' no ').replace(/\bphp\b|[^a-z]+/g, ' ').trim()

function columnOf (heading) {
  const words = wordsOf(heading)
  const unit = tokenize(words).find(token => token.kind === 'U')?.unit
  const kind = COLUMNS.find(column => column.words.test(words))?.kind
  // "Kilos" alone heads the quantity.
  return { kind: kind ?? (unit && !words.includes(' ') ? 'quantity' : undefined), unit, words }
}

/** Each heading as `{ kind, unit }`, where `unit` is one that it names: "Qty (kg)". */
export function columnsOf (headings) {
  const columns = headings.map(heading => (/\d/.test(heading) ? {} : columnOf(heading)))
  const kinds = columns.map(({ kind }) => kind)

  // "Amount" is money after the price, and how much to buy before it.
  const priceAt = kinds.findIndex(kind => kind === 'price' || kind === 'unitPrice')
  const isQuantity = ({ words }, index) => words === 'amount' && index < priceAt && !kinds.includes('quantity')
  return columns.map((column, index) => (isQuantity(column, index) ? { kind: 'quantity' } : column))
}
