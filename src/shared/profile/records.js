import { PERIOD_KIND_BY_PAY_FREQUENCY, USUAL_CYCLES } from '../periods.js'
import { clockTime, day, flag, listOf, oneOf, shape, text, wholeNumber } from '../records/fields.js'

export const PROFILE_ID = 'me'
export const DEFAULT_PROFILE = { payFrequency: 'monthly', reminderTime: '08:00' }

const SHORTEST_MONTH = 28

/** In February the 28th and the 30th are one day, so the earlier payday has to come before that. */
export const arePaydaysApart = ([early, late]) => early < late && early < SHORTEST_MONTH

const HAS_ITS_DAYS = {
  week: ({ weekday }) => weekday != null,
  twoWeeks: ({ on }) => on != null,
  halfMonth: ({ days }) => days?.length === 2 && arePaydaysApart(days),
  month: ({ days }) => days?.length === 1
}

const payCycleSchema = shape({
  every: oneOf(Object.keys(HAS_ITS_DAYS)).required(),
  weekday: wholeNumber(1, 7),
  varies: flag(),
  on: day(),
  days: listOf(wholeNumber(1, 31).required()),
  from: day()
}).required().test(
  'paydays',
  /* i18n */ { id: 'profile.paydaysMissing', message: 'Choose the days on which you are paid.' },
  cycle => Boolean(HAS_ITS_DAYS[cycle?.every]?.(cycle))
)

const areInOrder = cycles => cycles.length > 0 && cycles.every((cycle, index) =>
  index === 0 ? !cycle?.from : cycle?.from > (cycles[index - 1]?.from ?? ''))

export const payCyclesSchema = listOf(payCycleSchema).test(
  'order',
  /* i18n */ { id: 'profile.payCyclesOutOfOrder', message: 'Each change of paydays has to start after the one before it.' },
  cycles => cycles == null || areInOrder(cycles)
)

export const profileSchema = shape({
  payFrequency: oneOf(Object.keys(PERIOD_KIND_BY_PAY_FREQUENCY)),
  payCycles: payCyclesSchema,
  reminderTime: clockTime(),
  onboarded: flag(),
  // Asked for rent, food and fares, the borrower said that there are none.
  noLivingCosts: flag(),
  fullName: text(120),
  address: text(300),
  contact: text(120)
})

/** A profile's pay cycles. One that names only a pay frequency has that frequency's usual days. */
export const payCyclesOf = profile =>
  profile?.payCycles ?? USUAL_CYCLES[PERIOD_KIND_BY_PAY_FREQUENCY[profile?.payFrequency ?? DEFAULT_PROFILE.payFrequency]]

export const profileCollections = {
  profile: { schema: profileSchema, phonesShareIds: true, emptiedByUndo: true, together: [['payFrequency', 'payCycles']] }
}
