import { MAX_QUANTITY, ONE, UNITS } from './units.js'

const FRACTION = /^(?:(\d+)(?: and | at |[ -]))?(\d+)\/(\d+)$/
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+$/
const DECIMAL = /^(\d*)(?:\.(\d{0,3})|,(\d{1,2}))?$/
const FRACTION_SIGNS = { 250: '1/4', 500: '1/2', 750: '3/4' }

const PROBLEMS = {
  empty: /* i18n */ { id: 'quantity.empty', message: 'Enter a quantity.' },
  notANumber: /* i18n */ { id: 'quantity.notANumber', message: 'Use a number like 2, 1.25 or 1/2.' },
  zero: /* i18n */ { id: 'quantity.zero', message: 'Enter a quantity above zero.' },
  tooLarge: /* i18n */ { id: 'quantity.tooLarge', message: 'The largest quantity is {most}.', values: { most: MAX_QUANTITY / ONE } }
}

function thousandthsIn (typed) {
  const fraction = FRACTION.exec(typed)
  if (fraction) return Number(fraction[1] ?? 0) * ONE + Math.round(Number(fraction[2]) * ONE / Number(fraction[3]))
  const decimal = DECIMAL.exec(THOUSANDS.test(typed) ? typed.replace(/,/g, '') : typed)
  return decimal ? Number(decimal[1] + (decimal[2] ?? decimal[3] ?? '').padEnd(3, '0')) : NaN
}

/** Reads "2", "1.15", "1/2", "1 1/2" or "1½": `{ value }` in thousandths, or `{ problem }`. */
export function readQuantity (text) {
  const typed = text.replace(/[¼-¾⅓⅔⅛]/, ' $&').normalize('NFKC').replace(/\s*[/⁄]\s*/, '/').replace(/\s+/g, ' ').trim()
  if (typed === '') return { problem: PROBLEMS.empty }
  const value = thousandthsIn(typed)
  if (!Number.isFinite(value)) return { problem: PROBLEMS.notANumber }
  if (value === 0) return { problem: PROBLEMS.zero }
  if (value > MAX_QUANTITY) return { problem: PROBLEMS.tooLarge }
  return { value }
}

/** 500 → "1/2", 1500 → "1 1/2", 1150 → "1.15". */
export function formatQuantity (quantity) {
  const whole = Math.floor(quantity / ONE)
  const part = quantity % ONE
  if (part === 0) return String(whole)
  if (FRACTION_SIGNS[part]) return whole > 0 ? `${whole} ${FRACTION_SIGNS[part]}` : FRACTION_SIGNS[part]
  return `${whole}.${String(part).padStart(3, '0').replace(/0+$/, '')}`
}

/** The quantity after a tap on plus (1) or minus (−1). It stays put at either end. */
export function stepQuantity ({ quantity, unit = 'piraso' }, direction) {
  // Meat goes by the quarter kilo, but past two kilos it is rice, which goes by the kilo.
  const isBulk = unit === 'kg' && quantity + direction > 2 * ONE
  const step = isBulk ? ONE : UNITS[unit].step
  const steps = direction > 0 ? Math.floor(quantity / step) + 1 : Math.ceil(quantity / step) - 1
  return steps > 0 && steps * step <= MAX_QUANTITY ? steps * step : quantity
}
