// The form for each kind of entry but a payment. Each gives, from the debt and the entry being edited:
// its `title`, `about`, `fields`, `initial` values, `schema`, the `changes` that it saves, and any further `check`.
import { formatNearDay } from '../../../../shared/calendar.js'
import { entryChange, interestOverrideChange } from '../../../../shared/debts/changes.js'
import { refuseTooFar } from '../../../../shared/debts/dateChecks.js'
import { ENTRY_LABELS } from '../../../../shared/debts/labels.js'
import { describeExcess, outcomeOf } from '../../../../shared/debts/paying.js'
import { adjustmentSchema, interestOverrideSchema, statementSchema } from '../../../../shared/debts/records.js'
import { formatMoney } from '../../../../shared/money.js'

const CHARGE_OPTIONS = ['purchase', 'penalty', 'fee', 'discount'].map(value => ({ value, label: ENTRY_LABELS[value] }))
const DATE = { name: 'day', kind: 'date', label: 'Date' }
const NOTE = { name: 'note', kind: 'text', label: 'Note (optional)' }
const amountField = (label, entry, name = 'amount') => ({ name, kind: 'money', label, autoFocus: !entry })

function charge (debt, entry, kind) {
  return {
    title: entry ? 'Edit entry' : 'Add to the history',
    collection: 'adjustments',
    schema: adjustmentSchema,
    fields: [amountField('Amount', entry), { name: 'kind', kind: 'choice', label: 'What it is', options: CHARGE_OPTIONS }, DATE, NOTE],
    initial: entry?.record ?? { kind, day: debt.today },
    changes: (values, now) => [entryChange(debt, 'adjustments', values, now)],
    check (values, changes) {
      if (values.amount === 0) return { amount: 'Enter an amount above ₱0.00.' }
      const excess = values.kind === 'discount' ? outcomeOf(debt, changes).excess : 0
      return { amount: excess > 0 && describeExcess(excess) }
    }
  }
}

function extension (debt, entry) {
  const dueOn = entry?.record.dueOn ?? debt.nextDue?.day
  if (!dueOn) return undefined
  const paidNow = { name: 'feePaid', kind: 'switch', label: 'I paid this fee already', when: ({ amount }) => !entry && amount > 0 }
  return {
    title: 'Extension',
    about: `The lender moves the due of ${formatNearDay(dueOn, debt.today)} to a later date.`,
    collection: 'adjustments',
    schema: adjustmentSchema,
    fields: [{ ...amountField('Extension fee', entry), hint: 'Enter 0 if there is none.' }, paidNow, { name: 'movedTo', kind: 'date', label: 'New due date' }, DATE, NOTE],
    initial: entry?.record ?? { kind: 'extension', day: debt.today, dueOn },
    changes ({ feePaid, ...values }, now) {
      const { id, amount, day, movedTo } = values
      const fee = { id: `${id}:fee`, amount, paidOn: day, dueOn: movedTo, note: 'Extension fee' }
      return [entryChange(debt, 'adjustments', values, now), ...(feePaid ? [entryChange(debt, 'payments', fee, now + 1)] : [])]
    },
    check: ({ movedTo }) => ({ movedTo: movedTo <= dueOn ? `Choose a date after ${formatNearDay(dueOn, debt.today)}.` : refuseTooFar(movedTo, debt.today) })
  }
}

function statement (debt, entry) {
  const added = formatNearDay(debt.trackedSince, debt.today)
  return {
    title: 'Match my statement',
    about: 'Enter the balance that your lender shows. It replaces the figure here, and takes in the interest and entries up to its date.',
    collection: 'statements',
    schema: statementSchema,
    fields: [amountField('Balance on the statement', entry, 'balance'), DATE, NOTE],
    initial: entry?.record ?? { day: debt.today },
    changes: (values, now) => [entryChange(debt, 'statements', values, now)],
    check: ({ day }) => ({ day: day < debt.trackedSince && `Choose ${added}, when you added this debt, or a later date.` })
  }
}

function interest (debt, entry) {
  return entry && {
    title: 'Correct the interest',
    about: `At ${entry.ratePct}% a month, the estimate for ${formatNearDay(entry.day, debt.today)} is ${formatMoney(entry.estimate)}. Enter what your lender charged, or 0.`,
    collection: 'interestOverrides',
    removal: { label: 'Go back to the estimate', message: 'The estimate is back.' },
    schema: interestOverrideSchema,
    fields: [amountField('Interest charged', entry)],
    initial: { amount: entry.amount, day: entry.day },
    changes: ({ amount }) => [interestOverrideChange(debt, entry, amount)]
  }
}

function opening (debt, entry) {
  return entry && {
    title: 'Opening balance',
    about: `What you owed on ${formatNearDay(entry.day, debt.today)}, when you added this debt.`,
    schema: statementSchema,
    fields: [amountField('Opening balance', entry, 'balance')],
    initial: { balance: entry.amount, day: entry.day },
    changes: ({ balance }) => [{ collection: 'debts', id: debt.id, data: { openingBalance: balance } }]
  }
}

const FORMS = new Map([
  ...CHARGE_OPTIONS.map(({ value }) => [value, charge]),
  ...Object.entries({ extension, statement, interest, opening })
])

/** Undefined when the debt has nothing of that kind to edit or extend. */
export const entryForm = (kind, debt, entry) => FORMS.get(kind)?.(debt, entry, kind)
