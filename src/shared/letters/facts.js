// The pieces that letters are made of. What the app does not know becomes a blank in square brackets.
import { formatClockTime, formatLongDay } from '../calendar.js'
import { LOG_LABELS, METHOD_LABELS } from '../debts/labels.js'
import { formatMoney } from '../money.js'
import { tidyText } from '../text.js'
import { BLANKS } from './blanks.js'

// A letter has a length limit, and a long history belongs in an attachment.
const ROOM_FOR_A_LIST = 6000
const MOST_PAYMENTS_LISTED = 24

const english = label => label.message ?? label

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
  if (leftOut > 0) listed.unshift(`• ${leftOut} earlier ${noun}${leftOut === 1 ? '' : 's'}, which I can provide on request`)
  return listed.join('\n')
}

function describePayment ({ day, amount, record: { method, reference } }) {
  const way = method && method !== 'other' && english(METHOD_LABELS[method])
  const details = [way, reference && `reference ${reference}`].filter(Boolean)
  return `${formatLongDay(day)}: ${formatMoney(amount)}${details.length > 0 ? ` (${details.join(', ')})` : ''}`
}

const describeContact = ({ day, time, kind, who, note }) =>
  `${formatLongDay(day)}, ${formatClockTime(time)}. ${english(LOG_LABELS[kind])}${who ? `, ${who}` : ''}: ${tidyText(note)}`

function describeDues ({ overdueAmount, nextDue }) {
  if (overdueAmount > 0) return `Of this, ${formatMoney(overdueAmount)} is overdue.`
  if (nextDue) return `The next payment due is ${formatMoney(nextDue.left)} on ${formatLongDay(nextDue.day)}.`
  return 'No payment date is set.'
}

// Neither the SEC nor the BSP handles a corner store, a relative or a government lender, so those are left to the borrower.
const SUPERVISOR_BY_TYPE = {
  online_app: 'Securities and Exchange Commission',
  bank_card: 'Bangko Sentral ng Pilipinas\nConsumer Assistance',
  bank_loan: BLANKS.bankOffice
}

/**
 * `debt` is a derived debt, if one was chosen, and `log` its calls and texts, newest first.
 * `firstPayments` are a payday plan's: `now`, and `next` on the day `nextOn`.
 */
export function letterFacts ({ debt, log = [], profile, today, firstPayments = {} }) {
  // The borrower's private notes and promises are not for a lender or an office to read.
  const contacts = log.filter(({ kind }) => kind !== 'note' && kind !== 'promise').reverse()
  // A deduction that the app only assumes is nothing to put one's name to.
  const payments = debt?.payments.filter(({ record }) => record) ?? []
  return {
    date: formatLongDay(today),
    name: profile.fullName || BLANKS.name,
    address: profile.address || BLANKS.address,
    contact: profile.contact || BLANKS.contact,
    lender: debt?.lenderName ?? BLANKS.lender,
    lenderAddress: BLANKS.lenderAddress,
    account: BLANKS.account,
    balance: debt ? formatMoney(debt.balance) : BLANKS.balance,
    dues: debt ? describeDues(debt) : `The present terms call for ${BLANKS.instalment}.`,
    firstPayments,
    supervisor: SUPERVISOR_BY_TYPE[debt?.type] ?? BLANKS.anyOffice,
    payments: payments.length > 0 && listNewest(payments.map(describePayment), MOST_PAYMENTS_LISTED, 'payment'),
    contacts: contacts.length > 0
      ? listNewest(contacts.map(describeContact), contacts.length, 'contact')
      : `• ${BLANKS.contacts}`
  }
}
