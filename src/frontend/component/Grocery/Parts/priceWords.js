import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../../shared/calendar.js'
import { describeUnitPrice } from '../../../../shared/grocery/wording.js'

/** "₱46.00 a kilo at Puregold", or with no store, "₱46.00 a kilo on Jan 5". */
function describePrice ({ unitPrice, unit, store, day }) {
  const price = describeUnitPrice(unitPrice, unit)
  const date = formatShortDay(day)
  return store ? t`${price} at ${store}` : t`${price} on ${date}`
}

export function describeLatest ({ latest }) {
  const price = describePrice(latest)
  return t`Latest: ${price}`
}

export function describeLowest ({ lowest }) {
  const price = describePrice(lowest)
  return t`Lowest: ${price}`
}
