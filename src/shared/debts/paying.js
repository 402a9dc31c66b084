// The rules of the payment form.
import { daysBetween } from '../calendar.js'
import { sumBy } from '../money.js'
import { dueChange, entryChange, storedEntry } from './changes.js'
import { debtAfter } from './debt.js'
import { duesBetween } from './dues.js'
import { nextUncoveredDue } from './forecast.js'
import { paysFee } from './posting.js'
import { CURRENT_RULES, followsCurrentRules } from './records.js'
import { payableNow } from './state.js'
import { hasFixedTotal } from './terms.js'
import { byRecording, mayBeHeld } from './timeline.js'

export const DAYS_TO_NOTE_DEDUCTION = 7

/** What is left of these dues, with the late charges, which any payment goes to first. */
export function offeredAmount (debt, dues) {
  const amount = Math.min(debt.balance, debt.lateCharges + sumBy(dues, due => due.left))
  return amount > 0 ? amount : undefined
}

/**
 * The latest entry (the opening balance or a statement) that may already hold an entry of this date. A statement of the
 * same date may only if it covered dues. `existing` is a record being edited: a statement recorded since holds it unasked.
 */
export function balanceThatMayHold (debt, day, existing) {
  return debt.entries.findLast(({ kind, day: dated, covers, record }) => {
    if (kind === 'opening') return dated > day
    if (kind !== 'statement' || (existing && byRecording(record, existing) > 0)) return false
    return dated > day || (dated === day && (covers.dues.length > 0 || existing?.alreadyCounted === true))
  })
}

/**
 * Whether a payment on a statement's own day is for dues that the statement covered: it names one, or nothing else has
 * fallen and it comes to a whole number of them.
 */
function isForDuesCoveredBy ({ covers }, { amount, dueOn, extra }, debt) {
  const covered = covers.dues.filter(({ left }) => left === 0)
  if (extra || amount === debt.balance) return false
  if (dueOn) return covered.some(({ day }) => day === dueOn) && amount <= sumBy(covered, due => due.amount)

  let sum = 0
  const sums = covered.map(due => (sum += due.amount))
  return debt.unpaidDues.length === 0 && (sums.includes(amount) || sums.includes(amount - covers.lateCharges))
}

/** The assumed deduction of the week up to a payment, if that is of the same amount or by salary. */
export function deductionLike ({ amount, paidOn, method }, debt) {
  const deduction = debt.payments.findLast(({ assumed, day }) => assumed && day <= paidOn)
  const isRecent = deduction && daysBetween(deduction.day, paidOn) <= DAYS_TO_NOTE_DEDUCTION
  return isRecent && (deduction.amount === amount || method === 'salary') ? deduction : undefined
}

/** The assumed deduction that a payment records: one that it names or is like. Any other payment is money on top. */
function deductionMeantBy (payment, debt) {
  const { amount, paidOn, dueOn, extra, paidBy } = payment
  if (extra || paidBy) return undefined
  if (dueOn) return debt.payments.find(({ assumed, day }) => assumed && day === dueOn && day <= paidOn)
  if (amount === debt.balance || payableNow(debt.state) > 0) return undefined
  return deductionLike(payment, debt)
}

/** A deduction was made on its due's day, however much later it is noted, and a statement of that day came after it. */
export function asDeduction (debt, payment, { day }) {
  const isInStatement = debt.sources.statements.some(statement => statement.day === day)
  return { ...payment, paidOn: day, dueOn: day, alreadyCounted: payment.alreadyCounted ?? (isInStatement || undefined) }
}

/** A new payment with what the borrower left unsaid filled in. */
function withDefaults (debt, payment) {
  const deduction = deductionMeantBy(payment, debt)
  if (deduction) return asDeduction(debt, payment, deduction)

  const holder = balanceThatMayHold(debt, payment.paidOn)
  const isInTodays = holder?.day === payment.paidOn && isForDuesCoveredBy(holder, payment, debt)
  return {
    ...payment,
    dueOn: payment.extra ? undefined : payment.dueOn,
    alreadyCounted: holder && (payment.alreadyCounted ?? (isInTodays || undefined))
  }
}

/** One payment for each passed due that the amount reaches, dated on that due's day, and one for the rest. */
function splitByDay (debt, { id, amount, ...payment }) {
  const holder = payment.alreadyCounted === false ? undefined : balanceThatMayHold(debt, payment.paidOn)
  const isHeld = holder?.covers && (payment.alreadyCounted || holder.day > payment.paidOn)
  const dues = isHeld ? holder.covers.dues.map(due => ({ day: due.day, left: due.amount })) : debt.unpaidDues
  const payments = []
  let rest = amount
  for (const { day, left } of dues) {
    if (rest === 0 || day >= payment.paidOn) break
    const share = Math.min(rest, left)
    const alreadyCounted = balanceThatMayHold(debt, day) && Boolean(isHeld)
    payments.push({
      ...payment,
      id: `${id}:${day}`,
      amount: share,
      paidOn: day,
      dueOn: day,
      extra: undefined,
      alreadyCounted
    })
    rest -= share
  }
  return rest > 0 ? [...payments, { ...payment, id, amount: rest }] : payments
}

/** On a fixed total, the last due that was named for a smaller amount does not hold back the one that it is edited to. */
function withRaisedAmount (debt, stored, edit) {
  const mayFillMore = edit.amount > stored.amount && hasFixedTotal(debt.record, stored.paidOn)
  const needsItsDue = paysFee(stored) || (debt.fromPay && stored.dueOn <= stored.paidOn) || !followsCurrentRules(stored)
  return mayFillMore && !needsItsDue ? { dueOn: undefined, ...edit } : edit
}

/** Adds or edits a payment. With `eachOnItsDay`, the dues that have passed are recorded as paid on their own days. */
export function paymentChanges (debt, { eachOnItsDay, ...typed }, now) {
  const stored = storedEntry(debt, 'payments', typed.id)
  if (stored) return [entryChange(debt, 'payments', withRaisedAmount(debt, stored, typed), now)]
  const payment = withDefaults(debt, typed)
  return (eachOnItsDay ? splitByDay(debt, payment) : [payment]).map(each => entryChange(debt, 'payments', each, now))
}

/** The most by which any entry is left more overpaid than it was, even where a later statement would hide that. */
function excessOf (before, after) {
  const overpaidAt = new Map(before.entries.filter(({ balance }) => balance < 0).map(({ key, balance }) => [key, -balance]))
  const worse = after.entries.filter(({ key, balance, assumed }) => !assumed && -balance > (overpaidAt.get(key) ?? 0))
  return Math.max(0, ...worse.map(({ balance }) => -balance))
}

function outcomeBetween (before, after) {
  return { balance: after.balance, excess: excessOf(before, after), clears: before.balance > 0 && after.balance === 0 }
}

/** The balance after these changes, by how much they exceed it, and whether they clear the debt. */
export const outcomeOf = (debt, changes) => outcomeBetween(debt, debtAfter(debt, changes))

/** A payment dated back may change the interest since, and so a later due. What is left is told as it stands today. */
function withLeftToday (covered, after) {
  const [due] = covered.left > 0 ? duesBetween(after, covered.day, covered.day) : []
  return due?.left > 0 ? { ...covered, left: due.left } : covered
}

function coversOf (entries, after) {
  return {
    lateCharges: sumBy(entries, ({ covers }) => covers.lateCharges),
    dues: entries.flatMap(({ covers }) => covers.dues).map(covered => withLeftToday(covered, after)),
    extra: sumBy(entries, ({ covers }) => covers.extra)
  }
}

/** The one other way to apply what is left after the fallen dues: as extra, or to the coming dues. */
function otherWayFor (covers, after, { extra }) {
  if (covers.dues.some(({ coming }) => coming)) return { extra: true, dueOn: undefined }
  const next = covers.extra > 0 ? after.unpaidDues[0] ?? nextUncoveredDue(after.state) : undefined
  if (!next) return undefined
  const fillsInOrder = extra && hasFixedTotal(after.record, after.today)
  return { extra: undefined, dueOn: fillsInOrder ? undefined : next.day }
}

/** Paying less than our estimate of a card's minimum may mean that the statement asked for less. */
function lowerMinimumFor (covers, after) {
  const last = covers.dues.at(-1)
  const [due] = last?.left > 0 ? duesBetween(after, last.day, last.day) : []
  return due?.isEstimate && due.left > 0 ? [dueChange(after, due, { amount: due.paid })] : undefined
}

/** A payment of the same amount and date, which a new one may be recording again. */
const hasTwin = ({ sources }, { amount, paidOn }) =>
  sources.payments.some(other => other.amount === amount && other.paidOn === paidOn)

/**
 * All that the form says of a payment before it is saved: {@link outcomeOf}, its `changes`, what it `covers`, the values
 * for the `otherWay` to apply it, the entry that it may be `heldBy` and whether it `isHeld`, whether it `mayBeDouble`,
 * and the further changes that make its amount the card's `lowerMinimum`.
 */
export function previewPayment (debt, typed, now) {
  const changes = paymentChanges(debt, typed, now)
  const after = debtAfter(debt, changes)
  const ids = new Set(changes.map(({ id }) => id))
  const entries = after.payments.filter(({ key }) => ids.has(key))
  const covers = coversOf(entries, after)

  const existing = storedEntry(debt, 'payments', typed.id)
  const payment = existing ? { ...existing, ...typed } : { ...withDefaults(debt, typed), rules: CURRENT_RULES }
  const heldBy = balanceThatMayHold(debt, payment.paidOn, existing)
  const isHeld = heldBy?.day === payment.paidOn
    ? payment.alreadyCounted === true
    : heldBy !== undefined && mayBeHeld(payment)
  return {
    ...outcomeBetween(debt, after),
    changes,
    covers,
    otherWay: otherWayFor(covers, after, payment),
    heldBy,
    isHeld,
    mayBeDouble: !existing && hasTwin(debt, payment),
    lowerMinimum: lowerMinimumFor(covers, after)
  }
}
