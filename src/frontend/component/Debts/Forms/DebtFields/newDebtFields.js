// The form for a new debt, where choosing the kind answers most of the other questions.
import { DEBT_KINDS, hasStatements } from '../../../../../shared/debts/kinds.js'
import { paydaysAround } from '../../../../../shared/periods.js'
import { startOfSchedule } from './dateFields.js'
import { debtFields } from './debtFields.js'
import { upFrontIf, withChanges } from './fieldTools.js'

/** The answers for a debt that is due each payday. */
function onPaydays ({ payCycle, today }) {
  const { every, varies, weekday, days } = payCycle
  if (varies) return {}
  if (every === 'week') return { every, weekday }
  if (every === 'twoWeeks') return { every, dueOn: paydaysAround(payCycle, today)[1] }
  return { every, dueDay: days[0], secondDay: days[1] }
}

/** A kind brings its usual schedule and interest, but never replaces a rate or a balance that was typed. */
function startOfKind (kind, values, context) {
  const { every = 'month', knows = 'balance', inFull = false, interest, ratePct } = DEBT_KINDS[kind].usual
  return {
    every,
    inFull,
    knows: values.balance === undefined ? knows : 'balance',
    keepsRate: values.rateTyped,
    ...(!values.rateTyped && { interest, ratePct }),
    ...startOfSchedule(every, values, context),
    ...(kind === 'tab' && onPaydays(context))
  }
}

// A card or a pay-later account is nearly always monthly.
const variesInFrequency = ({ kind }) => !hasStatements(kind)

/** `context` is `{ today, payCycle }`. */
export function newDebtFields (context) {
  const fields = withChanges(debtFields(context), {
    kind: { kind: 'choice', follow: (chosen, values) => startOfKind(chosen, values, context) }
  })
  return fields.flatMap(field => (field.name === 'every' ? upFrontIf(variesInFrequency, field) : field))
}
