import { PERIOD_KIND_BY_PAY_FREQUENCY } from '../periods.js'
import { clockTime, flag, oneOf, shape, text } from '../records/fields.js'

export const PROFILE_ID = 'me'
export const DEFAULT_PROFILE = { payFrequency: 'monthly', reminderTime: '08:00' }

export const profileSchema = shape({
  payFrequency: oneOf(Object.keys(PERIOD_KIND_BY_PAY_FREQUENCY)),
  reminderTime: clockTime(),
  onboarded: flag(),
  fullName: text(120),
  address: text(300),
  contact: text(120)
})

export const profileCollections = { profile: { schema: profileSchema } }
