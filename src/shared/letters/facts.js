// The pieces that letters are made of. What the app does not know becomes a blank in square brackets.
import { formatClockTime, formatLongDay } from '../calendar.js'
import { LOG_LABELS, METHOD_LABELS } from '../debts/labels.js'
import { describeTerms, instalmentOf } from '../debts/terms.js'
import { formatMoney } from '../money.js'
import { countOf, tidyText } from '../text.js'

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
  `${formatLongDay(day)}, ${formatClockTime(time)}. ${LOG_LABELS[kind]}${who ? `, ${who}` : ''}: ${tidyText(note)}`

function describeInstalment (debt) {
  return instalmentOf(debt) === 0 ? 'no fixed instalment' : describeTerms(debt).replace('In full', 'payment in full')
}

// Neither the SEC nor the BSP handles a corner store, a relative or a government lender, so those are left to the borrower.
const SUPERVISOR_BY_TYPE = {
  online_app: 'Securities and Exchange Commission',
  bank_card: 'Bangko Sentral ng Pilipinas\nConsumer Assistance',
  bank_loan: blank('Bangko Sentral ng Pilipinas for a bank, or the head office of a government lender')
}
const ANY_OFFICE = blank('the office: SEC for a lending company, BSP for a bank, your barangay for a person or a store')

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
    supervisor: SUPERVISOR_BY_TYPE[debt?.type] ?? ANY_OFFICE,
    payments: debt?.payments.length > 0
      ? listNewest(debt.payments.map(describePayment), MOST_PAYMENTS_LISTED, ['earlier payment'])
      : undefined,
    contacts: contacts.length > 0
      ? listNewest(contacts.map(describeContact), contacts.length, ['earlier contact'])
      : `• ${blank('date, time, who contacted you, and what they said or did')}`
  }
}
