// One calendar month of a roadmap: what each debt is paid, and when. The debt engine does the rest.
import { nextDueDay, payOnRun, runTo } from '../debts/forecast.js'
import { payableNow, slotOfDay, startRun } from '../debts/state.js'
import { instalmentOf, isSmallRemainder } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { splitCash } from '../payday/shares.js'
import { NOTHING_PAID } from './counted.js'

/**
 * @typedef {object} Payment One that a roadmap asks for.
 * @property {string} day
 * @property {number} amount All of it.
 * @property {number} extra The part that no due asks for.
 */

/**
 * @typedef {object} Turn One debt's way through a month.
 * @property {import('./course.js').Course} course
 * @property {string} lastDay
 * @property {import('./counted.js').Paid} paid What recorded payments have already put into the month.
 * @property {object} state The turn's own run of the engine, after the payments so far.
 * @property {Payment[]} payments
 * @property {number} dues What those pay of dues, arrears and late charges.
 * @property {number} allowance How much more of those it may pay.
 * @property {string} [lastDueDay]
 * @property {number} credit What is left of `paid.extra` to set against the extra that the month asks for.
 * @property {number} used What its dues take of its quota. `freed` is what goes down the order.
 */

function payOn (turn, amount, extra) {
  if (amount <= 0) return
  const { day } = turn.state
  payOnRun(turn.state, amount)
  const last = turn.payments[turn.payments.length - 1]
  if (last?.day === day) {
    last.amount += amount
    last.extra += extra
  } else {
    turn.payments.push({ day, amount, extra })
  }
}

/** Once a loan's last due has fallen, so has whatever interest has added since. */
const payableOn = ({ course, state }) =>
  (course.hasLastDue && !nextDueDay(state) ? Math.max(0, state.balance) : payableNow(state))

function payWhatIsPayable (turn) {
  const amount = Math.min(payableOn(turn), turn.allowance)
  payOn(turn, amount, 0)
  turn.dues += amount
  turn.allowance -= amount
}

function payArrearsOn (turn, day) {
  if (turn.allowance === 0 || payableOn(turn) === 0) return
  runTo(turn.state, day)
  payWhatIsPayable(turn)
}

function startTurn (course, { name, index, lastDay: monthEnd }, allowance) {
  const lastDay = course.lastDayOf?.(index) ?? monthEnd
  const paid = course.paid.get(name) ?? NOTHING_PAID
  const state = startRun(course.state)
  const turn = { course, lastDay, paid, state, payments: [], dues: 0, allowance, lastDueDay: undefined, credit: paid.extra }
  if (index === 0) {
    turn.lastDueDay = slotOfDay(state)?.day
    payWhatIsPayable(turn)
  }
  return turn
}

/** Pays dues as they fall, while the allowance lasts. Arrears carried into a month wait for its due. */
function payDuesUntil (turn, lastDay) {
  while (turn.state.balance > 0) {
    const day = nextDueDay(turn.state)
    if (day === undefined || day > lastDay) break
    turn.lastDueDay = day
    runTo(turn.state, day)
    payWhatIsPayable(turn)
  }
}

function finishTurn (turn) {
  payDuesUntil(turn, turn.lastDay)
  payArrearsOn(turn, turn.lastDay)
  return turn
}

function splitAmong (cash, turns, amountOf) {
  return splitCash(cash, turns.map((turn, index) => {
    const { mustKeepUp, overdueSince } = turn.course.debt
    return { amount: amountOf(turn, index), mustKeepUp, dueOn: overdueSince ?? turn.payments[0]?.day ?? turn.lastDay }
  }))
}

/** The month again, on fair shares. They are shares of the whole month, so a lender who has had theirs gets no more. */
function startShortTurns (turns, month, room) {
  const paidAlready = sumBy(turns, turn => turn.paid.dues)
  const shares = splitAmong(room + paidAlready, turns, turn => turn.dues + turn.paid.dues)
  const allowances = splitAmong(room, turns, (turn, index) => Math.max(0, shares[index] - turn.paid.dues))
  return turns.map((turn, index) => startTurn(turn.course, month, allowances[index]))
}

/** Shares `cash` out as more allowance. Returns what is left of it. */
function allowMore (turns, cash, wantOf) {
  const shares = splitAmong(cash, turns, wantOf)
  turns.forEach((turn, index) => { turn.allowance += shares[index] })
  return cash - sumBy(shares, share => share)
}

/** What a turn's allowance lacks for the rest of its month. */
function shortfallOf (turn) {
  const inFull = finishTurn({ ...turn, state: startRun(turn.state), payments: [], dues: 0, allowance: Infinity })
  return Math.max(0, inFull.dues - turn.allowance)
}

/** In a short month a lump sum pays the arrears on its day, and then the later dues. Returns what is left of it. */
function catchUp (turns, { day, amount }) {
  for (const turn of turns) {
    payDuesUntil(turn, day)
    if (payableOn(turn) > 0) runTo(turn.state, day)
    payWhatIsPayable(turn)
  }
  const afterArrears = allowMore(turns, amount, payableOn)
  turns.forEach(payWhatIsPayable)
  return { day, amount: allowMore(turns, afterArrears, shortfallOf) }
}

const paidBy = (turn, lastDay) => sumBy(turn.payments, ({ day, amount }) => (day <= lastDay ? amount : 0))
const lagsBehind = (turn, onTime) => onTime.payments.some(({ day }) => paidBy(turn, day) < paidBy(onTime, day))

/** Dues that were paid beyond the ceiling came out of a lump sum. */
function unspentLumpSums ({ lumpSums, room }) {
  let spent = Math.max(0, -room)
  return lumpSums.map(({ day, amount }) => {
    const taken = Math.min(amount, spent)
    spent -= taken
    return { day, amount: amount - taken }
  })
}

const usedBy = ({ course, state, dues, paid }) =>
  paid.dues + dues + paid.deducted + (state.deducted - course.state.deducted)

/** What a debt no longer asks of its quota, as it has ended or its percentage minimum has fallen. */
function freedBy ({ course, state, used, lastDueDay }, month) {
  const hadADue = used > 0 || lastDueDay !== undefined
  const asksLess = state.balance <= 0 || (hadADue && state.terms.schedule?.percent)
  return asksLess ? Math.max(0, course.quotaIn(month.name) - used) : 0
}

/** Sends `amount` down the order, each extra with the debt's last due of the month. Returns what was asked in all. */
function sendDown (turns, amount, { notBefore, roomBeyond }) {
  let left = amount
  let remainders = 0
  for (const turn of turns) {
    if (left <= 0) break
    // Paying a debt that is due in full any sooner would free nothing, so it waits for its day.
    if (turn.course.debt.dueInFull) continue
    const credited = Math.min(left, turn.credit)
    turn.credit -= credited
    left -= credited
    if (left === 0 || turn.state.balance <= 0) continue

    runTo(turn.state, turn.lastDueDay ?? notBefore ?? turn.lastDay)
    if (notBefore) runTo(turn.state, notBefore)
    const { balance, terms } = turn.state
    const extra = Math.min(left, balance)
    const rest = balance - extra
    const remainder = remainders + rest <= roomBeyond && isSmallRemainder(rest, instalmentOf(terms)) ? rest : 0
    payOn(turn, extra + remainder, extra + remainder)
    remainders += remainder
    left -= extra
  }
  return amount - left + remainders
}

/**
 * Takes `courses`, which are in the plan's order, through a `month`: `{ name, index, lastDay, extra, room, lumpSums }`.
 * `room` is what the ceiling leaves after the dues that are already paid.
 */
export function runMonth (courses, month) {
  const room = Math.max(0, month.room)
  const onTime = courses.map(course => finishTurn(startTurn(course, month, Infinity)))
  const needed = sumBy(onTime, turn => turn.dues)
  let turns = onTime
  let lumpSums = unspentLumpSums(month)
  let isShort = needed > room
  if (isShort) {
    turns = startShortTurns(onTime, month, room)
    lumpSums = lumpSums.map(lumpSum => catchUp(turns, lumpSum))
    turns.forEach(finishTurn)
    isShort = lumpSums.length === 0 || turns.some((turn, index) => lagsBehind(turn, onTime[index]))
  }

  let wanted = month.extra
  for (const turn of turns) {
    turn.used = usedBy(turn)
    turn.freed = freedBy(turn, month)
    wanted += turn.freed
  }
  const spare = Math.min(wanted, Math.max(0, room - needed))
  const sent = sendDown(turns, spare, { roomBeyond: room - needed - spare })
  const isHeld = spare < wanted && sent >= spare && turns.some(turn => turn.state.balance > 0)
  const roomBeyond = room === Infinity ? room : 0
  for (const { day, amount } of lumpSums) sendDown(turns, amount, { notBefore: day, roomBeyond })

  for (const turn of turns) if (turn.state.balance > 0) runTo(turn.state, turn.lastDay)
  return { turns, needed, isShort, isHeld }
}
