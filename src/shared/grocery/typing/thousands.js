// "1.2k" is 1.2 kilos after "manok", and ₱1,200 after "gatas".
import { isDaily, isMeasure } from '../units.js'

const LAST_NUMBER_WITH_K = /^(.*[\s@=:(-]|)(?<!(?:₱|\bphp|\bp) )(\d{1,2}(?:\.\d{1,3})?k)\b(.*)$/i
const PRICE_SIGN_BEFORE = /(?:@|\btig-?) ?$/i
const TOTAL_SIGN_BEFORE = /(?:=|\bfor|\bhalagang) ?$/i
const PESOS_AFTER = /^ ?(?:pesos?|piso|worth)\b/i
const PER_AFTER = /^ ?(?:\/|per\b|kada\b)/i
// Little on a grocery list costs more, so "lpg 11k" is the size of the tank.
const MOST_THOUSANDS = 5

/**
 * If the line has a number with a "k" that could be a price: that number as `typed`, and the line `asPesos`, with
 * a ₱ before it. It `isSurePrice` when the words around it say so. Most packs weigh whole kilos, so one
 * with decimals `isLikelyPrice`.
 */
export function findThousands (text, usual) {
  const [, before, typed, after] = LAST_NUMBER_WITH_K.exec(text) ?? []
  if (!typed) return undefined
  const isTotal = TOTAL_SIGN_BEFORE.test(before) && !isMeasure(usual.unit)
  const isSurePrice = isDaily(usual) || isTotal || PRICE_SIGN_BEFORE.test(before) || PESOS_AFTER.test(after)
  if (!isSurePrice && parseFloat(typed) > MOST_THOUSANDS) return undefined
  const asPesos = `${before}₱${typed}${after}`
  return { typed, asPesos, isPerUnit: PER_AFTER.test(after), isSurePrice, isLikelyPrice: typed.includes('.') }
}
