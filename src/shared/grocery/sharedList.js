// A list as plain text for a chat, and the reading of its lines back. It holds nothing about any debt.
// Its few words stay English in every language, so that any phone can read it back.
import { formatMoney, parseMoney, sumBy } from '../money.js'
import { formatPeriod } from '../periods.js'
import { CATEGORY_LABELS } from './categories.js'
import { groupByCategory } from './listing.js'
import { costOf, hasPricePaid } from './pricing.js'
import { formatQuantity, readQuantity } from './quantity.js'
import { ONE, UNIT_NAMES, priceUnitOf } from './units.js'

const TITLE = 'Grocery list'

const PER_UNIT = { kg: 'a kilo', L: 'a litre', piraso: 'each' }

const writePrice = (centavos, basis, unit) =>
  `${formatMoney(centavos)} ${basis === 'line' ? 'in all' : PER_UNIT[priceUnitOf(unit)] ?? `a ${unit}`}`

const writeAmount = ({ quantity, unit }) =>
  [formatQuantity(quantity), unit === 'day' && quantity !== ONE ? 'days' : unit].filter(Boolean).join(' ')

function writeItem (item) {
  const parts = [writeAmount(item)]
  if (item.price !== undefined) parts.push(writePrice(item.price, item.priceFor, item.unit))
  if (hasPricePaid(item)) parts.push(`paid ${writePrice(item.paid, item.paidFor, item.unit)}`)
  return `${item.bought ? '☑' : '☐'} ${item.name} — ${parts.join(', ')}${item.store ? ` (${item.store})` : ''}`
}

export function writeList (period, items) {
  const sections = groupByCategory(items).map(group =>
    [`${CATEGORY_LABELS[group.category]}:`, ...group.items.map(writeItem)].join('\n'))
  const total = formatMoney(sumBy(items, costOf))
  return [`${TITLE}: ${formatPeriod(period)}`, ...sections, `Total: ${total}`].join('\n\n')
}

const PRICE = '(₱[\\d,.]+) (in all|each|a \\w+)'
const WRITTEN_ITEM = new RegExp(
  `^([☐☑])\\uFE0F? (.+) — ([\\d ./]+?)(?: (${UNIT_NAMES.join('|')})s?)?(?:, ${PRICE})?(?:, paid ${PRICE})?(?: \\((.+)\\))?$`)

const basisOf = words => words && (words === 'in all' ? 'line' : 'unit')

/** The item on a line that `writeList` wrote, all but its category; else undefined. */
export function readWrittenItem (line) {
  const match = WRITTEN_ITEM.exec(line)
  if (!match) return undefined
  const [, box, name, quantity, unit, price, priceFor, paid, paidFor, store] = match
  return {
    name,
    quantity: readQuantity(quantity).value,
    unit,
    price: price && parseMoney(price),
    priceFor: basisOf(priceFor),
    bought: box === '☑',
    paid: paid && parseMoney(paid),
    paidFor: basisOf(paidFor),
    store
  }
}

const PERIOD = '[a-z]{3} (?:\\d{4}|\\d+ – [a-z]{3} \\d+)'
const TITLE_LINE = new RegExp(`^${TITLE}:?(?: ${PERIOD})?$`, 'i')

export const isTitle = line => TITLE_LINE.test(line)
