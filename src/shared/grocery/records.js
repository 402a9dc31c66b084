import { PERIOD_KINDS } from '../periods.js'
import { centavos, day, flag, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'
import { CATEGORIES } from './categories.js'
import { isPlanId } from './plans.js'
import { PRICE_BASES } from './pricing.js'
import { MAX_QUANTITY, UNIT_NAMES } from './units.js'

export const LONGEST_NAME = 120
const LONGEST_STORE = 40

// What an item and a staple have in common. A price with no basis is for one unit.
const lineFields = {
  name: text(LONGEST_NAME).required(),
  category: oneOf(CATEGORIES).required(),
  quantity: wholeNumber(1, MAX_QUANTITY).required(),
  unit: oneOf(UNIT_NAMES),
  price: centavos(),
  priceFor: oneOf(PRICE_BASES),
  store: text(LONGEST_STORE)
}

export const groceryLineSchema = shape({ ...lineFields, paid: centavos(), paidFor: oneOf(PRICE_BASES) })

export const groceryPlanSchema = shape({
  periodKind: oneOf(PERIOD_KINDS).required(),
  start: day().required(),
  shoppingDate: day().required(),
  // Until the borrower sets or confirms it, the shopping date is only the day on which the list began.
  dateChosen: flag(),
  limit: centavos(),
  finished: flag(),
  receiptTotal: centavos()
})

const groceryItemSchema = groceryLineSchema.shape({
  planId: recordId().required().test('plan', 'This is not a grocery list.', isPlanId),
  bought: flag().required(),
  carriedOver: flag()
})

// Each item is a record of its own, so that two phones ticking different items both keep theirs.
// A plan is never deleted, only emptied, and an item moves between plans, so items name no parent.
export const groceryCollections = {
  groceryPlans: { schema: groceryPlanSchema },
  groceryItems: { schema: groceryItemSchema },
  groceryStaples: { schema: shape(lineFields) }
}
