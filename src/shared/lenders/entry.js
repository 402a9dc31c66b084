import { day, listOf, oneOf, shape, text } from '../records/fields.js'
import { lenderKey } from './names.js'

export const REGISTRATION_LABELS = {
  registered: /* i18n */ { id: 'lender.registered', message: 'Registered' },
  revoked: /* i18n */ { id: 'lender.revoked', message: 'Revoked' },
  not_found: /* i18n */ { id: 'lender.not_found', message: 'Not found on record' },
  unknown: /* i18n */ { id: 'lender.unknown', message: 'Not checked' }
}

export const SIGNAL_LABELS = {
  low: /* i18n */ { id: 'lender.low', message: 'Low warning' },
  caution: /* i18n */ { id: 'lender.caution', message: 'Caution' },
  high: /* i18n */ { id: 'lender.high', message: 'High warning' }
}

export const WARNING_LABELS = { none: /* i18n */ { id: 'lender.none', message: 'No warning on record' }, ...SIGNAL_LABELS }

/** An entry's signal, or 'none' when it holds nothing that an office did against the lender. */
export function warningOf ({ signal, redFlags, registrationStatus }) {
  const hasKnownAct = redFlags.length > 0 || ['revoked', 'not_found'].includes(registrationStatus)
  return hasKnownAct || signal === 'high' ? signal : 'none'
}

export const LONGEST_LENDER_NAME = 250

const WEB_ADDRESS = /^https:\/\/[\w-]+(\.[\w-]+)+(\/\S*)?$/
const NEEDS_LETTERS = /* i18n */ { id: 'lender.needsLetters', message: 'Use letters or digits in a name.' }
const NOT_A_LINK = /* i18n */ { id: 'lender.notALink', message: 'Write each link in full, starting with https://.' }

const lenderName = () => text(LONGEST_LENDER_NAME).required()
  .test('letters', NEEDS_LETTERS, value => !value || lenderKey(value) !== '')
const link = () => text(500).required().matches(WEB_ADDRESS, { message: NOT_A_LINK })
const upTo = (most, item) => listOf(item).max(most, /* i18n */ {
  id: 'lender.tooMany',
  message: 'Use at most {most}.',
  values: { most }
})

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
