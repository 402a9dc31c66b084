// Between a pay cycle and the questions that onboarding and Settings ask about it.
import { PERIOD_KIND_BY_PAY_FREQUENCY, kindOfCycle } from '../periods.js'
import { day, findProblems, shape, wholeNumber } from '../records/fields.js'
import { PROFILE_ID, arePaydaysApart } from './records.js'

export const USUAL_PAY_ANSWERS = { paid: 'halfMonth', firstDay: 15, secondDay: 30, weekday: 1, monthDay: 1 }

const CYCLE_BY_ANSWER = {
  halfMonth: ({ firstDay, secondDay }) => ({
    every: 'halfMonth',
    days: [Math.min(firstDay, secondDay), Math.max(firstDay, secondDay)]
  }),
  week: ({ weekday }) => ({ every: 'week', weekday }),
  twoWeeks: ({ onePayday }) => ({ every: 'twoWeeks', on: onePayday }),
  month: ({ monthDay }) => ({ every: 'month', days: [monthDay] }),
  varies: () => ({ every: 'week', weekday: 1, varies: true })
}

export const cycleFrom = answers => CYCLE_BY_ANSWER[answers.paid](answers)

export const answersFromCycle = ({ every, varies, weekday, on, days }) => ({
  ...USUAL_PAY_ANSWERS,
  paid: varies ? 'varies' : every,
  ...(every === 'halfMonth' && { firstDay: days[0], secondDay: days[1] }),
  ...(every === 'week' && { weekday }),
  ...(every === 'twoWeeks' && { onePayday: on }),
  ...(every === 'month' && { monthDay: days[0] })
})

const askedWhen = (paid, schema) => schema.when('paid', { is: paid, then: asked => asked.required() })

const answersSchema = shape({
  firstDay: askedWhen('halfMonth', wholeNumber(1, 31)),
  secondDay: askedWhen('halfMonth', wholeNumber(1, 31)),
  weekday: askedWhen('week', wholeNumber(1, 7)),
  onePayday: askedWhen('twoWeeks', day()),
  monthDay: askedWhen('month', wholeNumber(1, 31))
})

const TOO_CLOSE = /* i18n */ {
  id: 'profile.paydaysTooClose',
  message: 'Choose two different days. One of them has to be before the 28th.'
}

/** What is wrong with the answers, as `{ field: message }`, or null. */
export function findPayProblems (answers) {
  const problems = findProblems(answersSchema, answers)
  if (problems || answers.paid !== 'halfMonth') return problems
  return arePaydaysApart(cycleFrom(answers).days) ? null : { secondDay: TOO_CLOSE }
}

/** The store change that gives the profile these cycles, and the pay frequency of the last one. */
export function profileChangeFor (payCycles) {
  const kind = kindOfCycle(payCycles.at(-1))
  const [payFrequency] = Object.entries(PERIOD_KIND_BY_PAY_FREQUENCY).find(([, other]) => other === kind)
  return { collection: 'profile', id: PROFILE_ID, data: { payFrequency, payCycles } }
}
