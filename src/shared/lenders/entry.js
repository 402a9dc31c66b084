import { day, listOf, oneOf, shape, text } from '../records/fields.js'
import { lenderKey } from './names.js'

export const REGISTRATION_LABELS = {
  registered: 'Registered',
  revoked: 'Revoked',
  not_found: 'Not found on record',
  unknown: 'Not checked'
}

export const SIGNAL_LABELS = { low: 'Low warning', caution: 'Caution', high: 'High warning' }

export const LONGEST_LENDER_NAME = 250

const WEB_ADDRESS = /^https:\/\/[\w-]+(\.[\w-]+)+(\/\S*)?$/

const lenderName = () => text(LONGEST_LENDER_NAME).required()
  .test('letters', 'Use letters or digits in a name.', value => !value || lenderKey(value) !== '')
const link = () => text(500).required().matches(WEB_ADDRESS, 'Write each link in full, starting with https://.')
const upTo = (most, item) => listOf(item).max(most, `Use at most ${most}.`)

export const lenderEntrySchema = shape({
  name: lenderName(),
  aliases: upTo(30, lenderName()),
  registrationStatus: oneOf(Object.keys(REGISTRATION_LABELS)),
  registrationNote: text(1000),
  links: upTo(10, link()),
  redFlags: upTo(10, text(500).required()),
  signal: oneOf(Object.keys(SIGNAL_LABELS)),
  checkedOn: day().nullable()
})

/** What an entry says where nothing is known. Being registered does not make a lender safe, so the signal starts at caution. */
export const BLANK_ENTRY = {
  aliases: [],
  registrationStatus: 'unknown',
  registrationNote: '',
  links: [],
  redFlags: [],
  signal: 'caution',
  checkedOn: null
}
