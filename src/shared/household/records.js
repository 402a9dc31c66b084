// What a household shares. Each grocery collection has a twin here, so no id can collide with a member's own records.
import { groceryCollections } from '../grocery/records.js'
import { PERIOD_KINDS } from '../periods.js'
import { oneOf, recordId, shape } from '../records/fields.js'

export const SETTINGS_ID = 'lists'

export const SHARED_TWIN_OF = {
  groceryPlans: 'householdPlans',
  groceryItems: 'householdItems',
  groceryStaples: 'householdStaples',
  groceryTrips: 'householdTrips',
  groceryPurchases: 'householdPurchases'
}

/** Told by its name, so that this also holds for a collection that only a newer version knows. */
export const isShared = ({ collection }) => collection.startsWith('household')

/** A trip and its ticks, which only the member named as `madeBy` may write. */
export const hasMaker = ({ collection }) => collection === 'householdTrips' || collection === 'householdPurchases'

/** A purchase's id starts with its trip's, which is all that its tombstone tells of that. */
export const tripIdIn = purchaseId => purchaseId.split(':')[0]

export const NOT_YOUR_TRIP = /* i18n */ {
  id: 'household.notYourTrip',
  message: 'Only the member who made this trip can change it.'
}

const { groceryPlans, groceryItems, groceryStaples, groceryTrips, groceryPurchases } = groceryCollections
const madeBy = recordId().required()

export const householdCollections = {
  householdSettings: { schema: shape({ periodKind: oneOf(PERIOD_KINDS) }) },
  householdPlans: { schema: groceryPlans.schema.pick(['periodKind', 'start', 'limit']) },
  householdItems: {
    schema: groceryItems.schema.omit(['keptFrom']).shape({ addedBy: recordId(), tickedBy: recordId() }),
    together: [...groceryItems.together, ['bought', 'tickedBy']]
  },
  householdStaples: groceryStaples,
  householdTrips: { ...groceryTrips, schema: groceryTrips.schema.omit(['membershipId']).shape({ madeBy }) },
  householdPurchases: {
    ...groceryPurchases,
    schema: groceryPurchases.schema.shape({ madeBy }),
    parent: { collection: 'householdTrips', field: 'tripId' }
  }
}

/** Unlike a personal record, a shared one holds no field that its schema does not name. */
export const isSharedField = (collection, name) =>
  name === 'minFormat' || Object.hasOwn(householdCollections[collection].schema.fields, name)
