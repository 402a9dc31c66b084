// A quantity is held in thousandths of its unit, so 1.15 kg is 1150 and 12 eggs are 12000.
export const ONE = 1000
export const MAX_QUANTITY = 99_999 * ONE

const counted = (...spellings) => ({ spellings, step: ONE })

/**
 * - `spellings`: what people type besides the unit's own name.
 * - `step`: what plus and minus add and take away.
 * - `pricedBy`: the unit, a thousand times as large, by which it is priced.
 */
export const UNITS = {
  kg: { spellings: ['kgs', 'k', 'kl', 'kls', 'klo', 'kilo', 'kilos', 'kilong', 'kilogram', 'kilograms'], step: ONE / 4 },
  g: { spellings: ['gm', 'gms', 'grm', 'grms', 'gram', 'grams', 'gramo'], step: 50 * ONE, pricedBy: 'kg' },
  L: { spellings: ['lt', 'ltr', 'ltrs', 'liter', 'liters', 'litre', 'litres', 'litro', 'litrong'], step: ONE / 2 },
  mL: { spellings: ['mls'], step: 50 * ONE, pricedBy: 'L' },
  piraso: counted('pirasong', 'pc', 'pcs', 'piece', 'pieces', 'pirazo'),
  tali: counted('taling', 'bundle', 'bundles', 'bunch', 'bunches', 'bugkos'),
  sachet: counted('sachets', 'sache', 'satchet', 'sashay'),
  lata: counted('latang', 'can', 'cans', 'tin', 'tins'),
  pack: counted('packs', 'pck', 'pcks', 'pk', 'pks', 'pakete', 'paketeng', 'balot', 'supot', 'bag', 'bags', 'pouch'),
  dosena: counted('dosenang', 'dozen', 'dozens', 'doz', 'dz'),
  tray: counted('trays'),
  bote: counted('boteng', 'bottle', 'bottles', 'btl', 'btls'),
  kahon: counted('kahong', 'box', 'boxes'),
  tumpok: counted(),
  sako: counted('sakong', 'sack', 'sacks', 'kaban', 'cavan'),
  galon: counted('galong', 'gallon', 'gallons', 'gal'),
  tangke: counted('tank', 'tanks'),
  day: counted('days', 'araw')
}

export const UNIT_NAMES = Object.keys(UNITS)

/** The unit that a unit price refers to: a kilo for grams, a piece when there is no unit. */
export const priceUnitOf = (unit = 'piraso') => UNITS[unit].pricedBy ?? unit

/** How many thousandths of `unit` make one of the unit that it is priced by. */
export const quantityPerPrice = (unit = 'piraso') => (UNITS[unit].pricedBy ? 1000 * ONE : ONE)

/** Baon and fares are handed out day by day, and are no part of a trip to the store. */
export const isDaily = ({ unit }) => unit === 'day'

export const isMeasure = unit => ['kg', 'L'].includes(priceUnitOf(unit))
