// The pieces that letters are made of. What the app does not know becomes a blank in square brackets.
import { formatClockTime, formatLongDay } from '../calendar.js'
import { LOG_LABELS, METHOD_LABELS } from '../debts/labels.js'
import { instalmentOf } from '../debts/terms.js'
import { formatMoney } from '../money.js'
import { countOf } from '../text.js'

// A letter has a length limit, and a long history belongs in an attachment.
const ROOM_FOR_A_LIST = 6000
const MOST_PAYMENTS_LISTED = 24

export const blank = prompt => `[${prompt}]`
export const countBlanks = body => body.match(/\[[^[\]\n]+\]/g)?.length ?? 0

/** Lists the newest of `lines` that fit, oldest first, and says how many were left out. */
function listNewest (lines, most, noun) {
  const listed = []
  let room = ROOM_FOR_A_LIST
  for (const line of lines.slice(-most).reverse()) {
    room -= line.length
    if (room < 0) break
    listed.unshift(`• ${line}`)
  }
  const leftOut = lines.length - listed.length
  return [...(leftOut > 0 ? [`• ${countOf(leftOut, ...noun)}, which I can provide on request`] : []), ...listed].join('\n')
}

function describePayment ({ day, amount, record: { method, reference } }) {
  const details = [method !== 'other' && METHOD_LABELS[method], reference && `reference ${reference}`].filter(Boolean)
  return `${formatLongDay(day)}: ${formatMoney(amount)}${details.length > 0 ? ` (${details.join(', ')})` : ''}`
}

const describeContact = ({ day, time, kind, who, note }) =>
  `${formatLongDay(day)}, ${formatClockTime(time)}. ${LOG_LABELS[kind]}${who ? `, ${who}` : ''}: ${note}`

function describeInstalment (debt) {
  const instalment = instalmentOf(debt)
  if (instalment === 0) return 'no fixed instalment'
  return instalment === Infinity ? 'payment in full' : `about ${formatMoney(debt.minPayment)} a month`
}

/** `debt` is a derived debt, if one was chosen, and `log` its calls and texts, newest first. */
export function letterFacts ({ debt, log = [], profile, today }) {
  // The borrower's private notes and promises are not for a lender or an office to read.
  const contacts = log.filter(({ kind }) => kind !== 'note' && kind !== 'promise').reverse()
  return {
    date: formatLongDay(today),
    name: profile.fullName || blank('your full name'),
    address: profile.address || blank('your address'),
    contact: profile.contact || blank('your phone or e-mail'),
    lender: debt?.lenderName ?? blank('name of the lender'),
    account: blank('account or loan number'),
    balance: debt ? formatMoney(debt.balance) : blank('balance'),
    instalment: debt ? describeInstalment(debt) : blank('your present instalment'),
    isBank: debt?.type === 'bank_card' || debt?.type === 'bank_loan',
    payments: debt?.payments.length > 0
      ? listNewest(debt.payments.map(describePayment), MOST_PAYMENTS_LISTED, ['earlier payment'])
      : undefined,
    contacts: contacts.length > 0
      ? listNewest(contacts.map(describeContact), contacts.length, ['earlier contact'])
      : `• ${blank('date, time, who contacted you, and what they said or did')}`
  }
}
