import { centavos, day, flag, listOf, oneOf, recordId, shape, wholeNumber } from '../records/fields.js'
import { SPLIT_METHODS } from './shares.js'

const forThePeriod = () => wholeNumber(0, Number.MAX_SAFE_INTEGER)

/**
 * What the borrower decided for one pay period. Its id is the period's first day. Its amounts include what had already
 * been paid, so a payment recorded anywhere, edited or deleted moves the plan along with no write.
 */
const paydayPlanSchema = shape({
  // The cash in hand as the day `cashOn` began. A payment dated before that day was already out of it.
  cash: forThePeriod(),
  cashOn: day(),
  method: oneOf(SPLIT_METHODS),
  shares: listOf(shape({ debtId: recordId().required(), amount: forThePeriod().required() })),
  // The shares were typed, so they are kept even when they do not add up to the cash.
  byHand: flag()
})

export const typedAmountSchema = shape({ amount: centavos().required() })

export const paydayCollections = {
  paydayPlans: {
    schema: paydayPlanSchema,
    phonesShareIds: true,
    together: [['cash', 'cashOn'], ['method', 'shares', 'byHand']]
  }
}
