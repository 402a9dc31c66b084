import { day, oneOf, shape, text } from '../records/fields.js'
import { payCyclesSchema } from '../profile/records.js'

/**
 * @typedef {object} Membership One account's stay in a household. Joining again makes another.
 * @property {string} id What the other members know this one by, beside `name`. It is not a user id.
 * @property {string} name
 * @property {'waiting'|'active'} status Until it is approved, it has none of the fields after `counts`.
 * @property {'all'|'own'} counts What this member's budget counts: all the household's groceries, or their own trips.
 * @property {string} [countsFrom] The day of joining. Whoever began the household has none.
 * @property {boolean} [isStarter] It invites, approves and removes. When it leaves, the next to have joined does.
 * @property {PayCycle[]} [payCycles] What the household's lists follow.
 * @property {{ id: string, name: string, isStarter: boolean }[]} [members] In order of joining.
 * @property {{ id: string, name: string }[]} [formerMembers]
 * @property {{ id: string, name: string }[]} [requests] Those who wait. Only the starter is told.
 * @property {{ code: string, expiresAt: string }} [invitation] Only the starter is told.
 */

export const MOST_MEMBERS = 6
export const CODE_DAYS = 2
export const CODE_LENGTH = 8
// No I, L, O or U, which are misread when a code is copied by eye.
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)
const NOT_A_CODE = /* i18n */ { id: 'household.notACode', message: 'A code has 8 letters and numbers.' }
const NOT_A_NAME = /* i18n */ { id: 'household.notAName', message: 'Use letters or numbers, on one line.' }

/** The code in what was typed or pasted, which may be the whole invitation. */
export function readCode (typed) {
  const [, code = typed] = /invite=([\w-]+)/.exec(typed) ?? []
  return code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1')
}

export const formatCode = code => `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`

const isName = name => name == null || (/[\p{L}\p{N}]/u.test(name) && !/[\p{Cc}\p{Cs}]/u.test(name))

export const countsSchema = shape({ counts: oneOf(['all', 'own']).required() })
export const memberSchema = countsSchema.shape({ name: text(24).required().test('name', NOT_A_NAME, isName) })
export const joinerSchema = memberSchema.shape({ code: text(200).required().matches(CODE, { message: NOT_A_CODE }) })
export const paydaysSchema = shape({ payCycles: payCyclesSchema.required().max(200) })
export const todaySchema = shape({ today: day().required() })
