// Settles what each column holds where its heading alone cannot: by its cells, and by the columns beside it.
import { readAmount, readCount } from './cells.js'
import { columnOf, ratePeriodIn, wordsOf } from './headings.js'

// A bare number of 100 or more is pesos, not a rate or a day.
const LEAST_BARE_PESOS = 10_000
// These serve only to work out a balance that the sheet does not give.
const ONLY_FOR_A_BALANCE = ['interestPesos', 'penalty', 'downPayment']

const amountIn = cell => readAmount(cell).value
const holdsAmounts = cells => cells.filter(cell => amountIn(cell) !== undefined).length * 2 > cells.filter(Boolean).length
const holdsWords = cells => cells.some(Boolean) && cells.every(cell => !/\d/.test(cell))
const isPesos = cell => amountIn(cell) >= (/^[₱p]/i.test(cell) ? 1 : LEAST_BARE_PESOS)

function meaningOfRates (heading, cells, headings) {
  const words = wordsOf(heading)
  const isApril = /^apr\b/.test(words) && headings.some(other => /^(?:mar|march|may)\b/.test(wordsOf(other)))
  if (isApril) return undefined
  const saysPercent = /%|\b(?:rate|apr|porsi?yento)\b/.test(words) || cells.some(cell => cell.includes('%'))
  if (saysPercent || ratePeriodIn(heading) === 'year' || !cells.some(isPesos)) return 'rate'
  // Pesos for each month say nothing of the total.
  return ratePeriodIn(heading) ? undefined : 'interestPesos'
}

/** "Bayad" is what has been paid so far when, on every row, it leads from the amount to the balance. */
function holdsWhatWasPaid (index, columns, rows) {
  const balanceAt = columns.indexOf('balance')
  const paidRows = rows.filter(row => amountIn(row[index]) > 0)
  const leadsFrom = at => paidRows.every(row => amountIn(row[at]) - amountIn(row[index]) === (amountIn(row[balanceAt]) ?? 0))
  return balanceAt >= 0 && paidRows.length > 0 && columns.some((_, at) => at !== index && leadsFrom(at))
}

/** Beside "Terms: 12", a "Paid" or "Remaining" of 7 is a number of payments. So is "7/12" anywhere. */
function holdsCounts (index, columns, rows) {
  const countIn = cell => readCount(cell ?? '').value ?? {}
  const termsOf = row => countIn(row[index]).outOf ?? countIn(row[columns.indexOf('paymentCount')]).count
  const filled = rows.filter(row => /[1-9]/.test(row[index] ?? '') && termsOf(row))
  return filled.length > 0 && filled.every(row => countIn(row[index]).count <= termsOf(row))
}

/** "Babayaran" is the total, unless it is less than the debt, and so a payment, or holds names or dates. */
function meaningsOfToRepay (index, columns, heading, rows) {
  const cells = rows.map(row => row[index] ?? '')
  if (!holdsAmounts(cells)) return holdsWords(cells) ? ['lender', 'due'] : ['due']
  const debtAt = columns.includes('original') ? columns.indexOf('original') : columns.indexOf('balance')
  if (!rows.some(row => amountIn(row[index]) < amountIn(row[debtAt]))) return ['toRepay']
  return /total|kabuuan/.test(wordsOf(heading)) ? [] : ['instalment']
}

/** What a column may hold, likeliest first. */
function meaningsOf (index, columns, headings, rows) {
  const cells = rows.map(row => row[index] ?? '')
  const has = column => columns.includes(column)
  switch (columns[index]) {
    // "Utang" heads the names in one sheet and the amounts in another.
    case 'debt': {
      if (!holdsAmounts(cells)) return ['lender']
      return has('paid') || has('toRepay') || has('interestPesos') ? ['original', 'balance'] : ['balance', 'original']
    }
    case 'amountDue': return has('balance') || has('original') ? ['instalment'] : ['toRepay']
    // Beside "Due date", "Due" is an amount.
    case 'due': {
      const isOneOfTwo = columns.filter(column => column === 'due').length > 1
      return isOneOfTwo && cells.some(isPesos) ? ['amountDue'] : ['due']
    }
    case 'billed': return ['balance']
    case 'remarks': return has('balance') ? [] : ['status']
    case 'rate': return [meaningOfRates(headings[index], cells, headings)]
    case 'toRepay': return meaningsOfToRepay(index, columns, headings[index], rows)
    case 'balance': return holdsCounts(index, columns, rows) ? ['leftCount'] : ['balance']
    case 'paid': {
      if (holdsWords(cells)) return ['status']
      return holdsCounts(index, columns, rows) ? ['paidCount'] : ['paid']
    }
    case 'instalment': {
      const mayBePaid = !has('due') && /^(?:bayad|hulog|payment)$/.test(wordsOf(headings[index]))
      return mayBePaid && holdsWhatWasPaid(index, columns, rows) ? ['paid'] : ['instalment']
    }
  }
}

// Each may depend on how those before it were settled.
const UNSETTLED = ['rate', 'due', 'paid', 'balance', 'billed', 'debt', 'toRepay', 'instalment', 'amountDue', 'remarks']

/** The meaning of each heading, or undefined for a column that is not used. None takes a meaning that another has. */
export function columnsOf (headings, rowsBelow) {
  const columns = headings.map(columnOf)
  for (const unsettled of UNSETTLED) {
    for (const index of columns.keys()) {
      if (columns[index] !== unsettled) continue
      const meanings = meaningsOf(index, columns, headings, rowsBelow)
      columns[index] = meanings.find(meaning => meaning === unsettled || !columns.includes(meaning))
    }
  }
  return columns.map(column => (columns.includes('balance') && ONLY_FOR_A_BALANCE.includes(column) ? undefined : column))
}

/** Whether the columns say who is owed and how much. */
export function areEnough (columns) {
  const hasAny = (...meanings) => meanings.some(meaning => columns.includes(meaning))
  const countsPayments = hasAny('instalment') && hasAny('paymentCount', 'leftCount')
  return hasAny('lender') && (hasAny('balance', 'original', 'toRepay') || countsPayments)
}
