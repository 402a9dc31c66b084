// None of these records says how anything was paid. A trip on a tab is known only by the debt's own purchase.
import { PERIOD_KINDS } from '../periods.js'
import { centavos, day, flag, instant, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'
import { CATEGORIES } from './categories.js'
import { isPlanId } from './plans.js'
import { PRICE_BASES } from './pricing.js'
import { MAX_QUANTITY, UNIT_NAMES } from './units.js'

export const LONGEST_NAME = 120
const LONGEST_STORE = 40
const NOT_A_LIST = /* i18n */ { id: 'grocery.notAList', message: 'This is not a grocery list.' }

const planId = recordId().required().test('plan', NOT_A_LIST, isPlanId)

// What an item, a purchase and a staple have in common. A price with no basis is for one unit.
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
  limit: centavos(),
  // Version 1.0 kept a list's only trip here. See formerLists.js.
  shoppingDate: day(),
  dateChosen: flag(),
  finished: flag(),
  receiptTotal: centavos()
})

const groceryItemSchema = groceryLineSchema.shape({
  planId,
  // Baon is ticked here. Anything else is bought while a purchase names it.
  bought: flag().required(),
  carriedOver: flag(),
  dropped: flag(),
  // The purchase that bought part of an item, and left this. See remainders.js.
  leftBy: recordId(),
  // The household's list on whose days it goes on counting, once its member has left. See household/counting.js.
  keptFrom: shape({
    membershipId: recordId().required(),
    planId,
    start: day().required(),
    end: day().required(),
    countsFrom: day()
  })
})

export const groceryTripSchema = shape({
  planId,
  day: day().required(),
  store: text(LONGEST_STORE),
  receiptTotal: centavos(),
  startedAt: instant(),
  finishedAt: instant(),
  // The stay in a household from which it was kept.
  membershipId: recordId()
})

// A purchase holds its own copy of the line, so that nothing done to the item can change what a trip came to.
const groceryPurchaseSchema = groceryLineSchema.shape({
  planId,
  tripId: recordId().required(),
  itemId: recordId().required(),
  // The item's quantity as its buyer saw it.
  listedQuantity: wholeNumber(1, MAX_QUANTITY)
})

// A quantity means nothing without its unit, nor a price without its basis.
const AMOUNT = ['quantity', 'unit']
const ESTIMATE = ['price', 'priceFor']
const PAID = ['paid', 'paidFor']

// Each item and each tick is a record of its own, so that two phones shopping one list both keep theirs.
// An item moves between plans, and must not go with one that is deleted, so items name no parent.
export const groceryCollections = {
  groceryPlans: { schema: groceryPlanSchema, phonesShareIds: true },
  groceryItems: { schema: groceryItemSchema, together: [AMOUNT, ESTIMATE, PAID, ['planId', 'carriedOver', 'dropped']] },
  groceryStaples: { schema: shape(lineFields), phonesShareIds: true, together: [AMOUNT, ESTIMATE] },
  groceryTrips: { schema: groceryTripSchema },
  groceryPurchases: {
    schema: groceryPurchaseSchema,
    together: [AMOUNT, ESTIMATE, PAID],
    parent: { collection: 'groceryTrips', field: 'tripId' }
  }
}
