// The form for each kind of entry but a payment.
import { msg, t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../shared/calendar.js'
import {
  entryChange, estimateChange, extensionChanges, feePaymentOf, mendedOpening, statementChange
} from '../../../../shared/debts/changes.js'
import { refuseTooFar } from '../../../../shared/debts/dateChecks.js'
import { DEBT_KINDS, hasStatements, isRevolving, kindOf } from '../../../../shared/debts/kinds.js'
import { ENTRY_LABELS } from '../../../../shared/debts/labels.js'
import { outcomeOf } from '../../../../shared/debts/paying.js'
import { adjustmentSchema, interestOverrideSchema, statementSchema } from '../../../../shared/debts/records.js'
import { formatMoney } from '../../../../shared/money.js'
import { describeExcess } from './describeExcess.js'

/**
 * @typedef {object} EntryFormPlan Made from a debt and the row of its history that is being edited, if any.
 * @property {string} title
 * @property {string} [about]
 * @property {object[]} fields
 * @property {object} initial
 * @property {object} schema
 * @property {string} [collection] Where its record is kept, for deleting it.
 * @property {boolean} [mayBeHeld] Whether a later balance may already have it.
 * @property {Function} changes `(typed, now)`, where `typed` is the id with all of a new entry, or what an edit changed.
 * @property {Function} [check] `(values, changes)`, giving further problems.
 */

const CHARGE_KINDS = ['purchase', 'penalty', 'fee', 'discount']
const DATE = { name: 'day', kind: 'date', label: msg`Date` }
const NOTE = { name: 'note', kind: 'text', label: msg`Note (optional)` }
const amountField = (label, entry, name = 'amount') => ({ name, kind: 'money', label, autoFocus: !entry })

function titleOfNew (kind, debt) {
  if (kind === 'purchase') return isRevolving(debt) ? t`Add a purchase` : t`Borrowed more`
  return { penalty: t`Add a penalty`, fee: t`Add a fee`, discount: t`Add a discount` }[kind]
}

function charge (debt, entry, kind) {
  const debtKind = kindOf(debt)
  const options = CHARGE_KINDS
    .filter(value => value === kind || DEBT_KINDS[debtKind].takes.includes(value))
    .map(value => ({ value, label: value === 'purchase' && !isRevolving(debt) ? msg`Borrowed more` : ENTRY_LABELS[value] }))
  const kindField = { name: 'kind', kind: 'choice', label: msg`What it is`, options }
  const months = {
    name: 'months',
    kind: 'wholeNumber',
    label: debtKind === 'payLater' ? msg`Months to pay` : msg`Months to pay (optional)`,
    hint: msg`For instalments. Enter the whole amount above, with any interest on it.`,
    when: values => values.kind === 'purchase' && (hasStatements(debtKind) || entry?.record.months > 0)
  }
  return {
    title: entry ? t`Edit entry` : titleOfNew(kind, debt),
    collection: 'adjustments',
    mayBeHeld: true,
    schema: adjustmentSchema,
    fields: [amountField(msg`Amount`, entry), ...(entry ? [kindField] : []), months, DATE, NOTE],
    initial: entry?.record ?? { kind, day: debt.today, months: debtKind === 'payLater' ? 1 : undefined },
    changes: (typed, now) => [entryChange(debt, 'adjustments', typed, now)],
    check (values, changes) {
      if (values.amount === 0) return { amount: t`Enter an amount above ₱0.00.` }
      if (values.kind === 'purchase' && debtKind === 'payLater' && !values.months) {
        return { months: t`Enter 1 if it is all on the next bill.` }
      }
      const excess = values.kind === 'discount' ? outcomeOf(debt, changes).excess : 0
      return { amount: excess > 0 && describeExcess(excess) }
    }
  }
}

function extension (debt, entry) {
  const dueOn = entry?.record.dueOn ?? debt.nextDue?.day
  if (!dueOn) return undefined
  const date = formatNearDay(dueOn, debt.today)
  return {
    title: t`Extension`,
    about: t`The lender moves the due of ${date} to a later date.`,
    collection: 'adjustments',
    schema: adjustmentSchema,
    fields: [
      { ...amountField(msg`Extension fee`, entry), hint: msg`Enter 0 if there is none.` },
      { name: 'feePaid', kind: 'switch', label: msg`I paid this fee already`, when: ({ amount }) => amount > 0 },
      { name: 'movedTo', kind: 'date', label: msg`New due date` },
      { ...DATE, label: msg`Date you agreed on it` },
      NOTE
    ],
    initial: entry
      ? { ...entry.record, feePaid: Boolean(feePaymentOf(debt, entry.record.id)) }
      : { kind: 'extension', day: debt.today, dueOn },
    changes: (typed, now) => extensionChanges(debt, typed, now),
    check: ({ movedTo }) =>
      ({ movedTo: movedTo <= dueOn ? t`Choose a date after ${date}.` : refuseTooFar(movedTo, debt.today) })
  }
}

function statement (debt, entry) {
  const added = formatNearDay(debt.trackedSince, debt.today)
  const isBilled = hasStatements(kindOf(debt)) || entry?.record.minimum !== undefined
  const minimumFields = [
    {
      name: 'minimum',
      kind: 'money',
      label: msg`Minimum on the statement (optional)`,
      hint: msg`Leave out any past due amount. It is counted separately.`
    },
    {
      name: 'minimumDueOn',
      kind: 'date',
      label: msg`Its due date (optional)`,
      optional: true,
      when: ({ minimum }) => minimum !== undefined
    }
  ]
  return {
    title: isBilled ? t`Match my statement` : t`Update balance`,
    about: t`Enter the total that your lender says you owe. It becomes your balance on that date.`,
    collection: 'statements',
    schema: statementSchema,
    fields: [
      amountField(isBilled ? msg`Balance on the statement` : msg`The lender's balance`, entry, 'balance'),
      DATE,
      ...(isBilled ? minimumFields : []),
      NOTE
    ],
    initial: entry?.record ?? { day: debt.today },
    changes: (typed, now) => [statementChange(debt, typed, now)],
    check: ({ day, balance, minimum, minimumDueOn }) => ({
      day: day < debt.trackedSince && t`Choose ${added}, when you added this debt, or a later date.`,
      minimum: minimum > balance && t`This is more than the balance.`,
      minimumDueOn: minimumDueOn <= day ? t`Choose a date after the statement's.` : refuseTooFar(minimumDueOn, debt.today)
    })
  }
}

function describeEstimate ({ from, day, estimate }, today) {
  const [first, last] = [from, day].map(date => formatNearDay(date, today))
  const amount = formatMoney(estimate)
  return from < day
    ? t`Our estimate for ${first} to ${last} is ${amount}. Enter what your lender charged for those days, or 0.`
    : t`Our estimate for ${last} is ${amount}. Enter what your lender charged, or 0.`
}

function estimated (debt, entry, kind) {
  return entry && {
    title: kind === 'interest' ? t`Correct the interest` : t`Correct the late charge`,
    about: describeEstimate(entry, debt.today),
    collection: 'interestOverrides',
    removal: { label: t`Go back to the estimate`, message: t`The estimate is back.` },
    schema: interestOverrideSchema,
    fields: [amountField(kind === 'interest' ? msg`Interest charged` : msg`Amount charged`, entry)],
    initial: { amount: entry.amount, day: entry.day },
    changes: ({ amount = entry.amount }) => [estimateChange(debt, entry, amount)]
  }
}

function opening (debt, entry) {
  const date = formatNearDay(debt.trackedSince, debt.today)
  return entry && {
    title: t`Opening balance`,
    about: t`What you owed on ${date}, when you added this debt. To change that day, edit the debt.`,
    schema: statementSchema,
    fields: [amountField(msg`Opening balance`, entry, 'balance')],
    initial: { balance: entry.amount, day: entry.day },
    changes: ({ balance = entry.amount }) => [{ collection: 'debts', id: debt.id, data: mendedOpening(debt, balance) }]
  }
}

const FORMS = new Map([
  ...CHARGE_KINDS.map(kind => [kind, charge]),
  ...Object.entries({ extension, statement, opening, interest: estimated, lateFee: estimated, lateCharge: estimated })
])

/** An EntryFormPlan, or undefined when the debt has nothing of that kind to edit or extend. */
export const entryForm = (kind, debt, entry) => FORMS.get(kind)?.(debt, entry, kind)
