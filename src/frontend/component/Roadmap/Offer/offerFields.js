import { msg, t } from '@lingui/core/macro'
import { sumBy } from '../../../../shared/money.js'
import { DebtsField } from './DebtsField.jsx'

const KINDS = [
  { value: 'loan', label: msg`A new loan` },
  { value: 'restructuring', label: msg`New terms on a debt` },
  { value: 'consolidation', label: msg`One loan for several debts` }
]

const FREQUENCIES = [
  { value: 'month', label: msg`Monthly` },
  { value: 'halfMonth', label: msg`Twice a month` },
  { value: 'twoWeeks', label: msg`Every two weeks` },
  { value: 'week', label: msg`Weekly` },
  { value: 'day', label: msg`Daily` }
]

const isKind = (...kinds) => ({ kind }) => kinds.includes(kind)
const owedOn = (ids, debts) => sumBy(debts, debt => (ids.includes(debt.id) ? debt.balance : 0))

/** `debts` are the open ones. With none, an offer can only be a new loan. */
export const offerFields = debts => [
  debts.length > 0 && { name: 'kind', kind: 'choice', label: msg`What is offered`, options: KINDS },
  {
    name: 'debtId',
    kind: 'select',
    label: msg`Which debt`,
    options: debts.map(({ id, lenderName }) => ({ value: id, label: lenderName })),
    when: isKind('restructuring')
  },
  {
    name: 'replaces',
    Input: DebtsField,
    label: msg`Debts that it pays off`,
    options: debts,
    when: isKind('consolidation'),
    follow: ids => ({ received: owedOn(ids, debts) || undefined })
  },
  { name: 'lenderName', kind: 'text', label: msg`Who offers it`, when: isKind('loan', 'consolidation') },
  {
    name: 'received',
    kind: 'money',
    label: msg`Money you get, after fees`,
    hint: ({ kind }) => kind === 'consolidation' && t`Count what goes straight to your lenders too.`,
    when: isKind('loan', 'consolidation')
  },
  { name: 'instalment', kind: 'money', label: msg`Each payment` },
  { name: 'count', kind: 'wholeNumber', label: msg`How many payments` },
  { name: 'every', kind: 'choice', label: msg`How often`, options: FREQUENCIES, when: ({ count }) => count !== 1 },
  { name: 'firstDueOn', kind: 'date', label: msg`First payment` }
].filter(Boolean)

/** The form's values as an Offer. New terms are a loan from the same lender for all that is owed. */
export function offerOf ({ kind, debtId, replaces = [], every = 'month', ...offer }, debts) {
  if (kind !== 'restructuring') return { ...offer, replaces, every }
  const debt = debts.find(({ id }) => id === debtId)
  return { ...offer, every, replaces: debt ? [debt.id] : [], lenderName: debt?.lenderName, received: debt?.balance }
}

export const findChoiceProblems = ({ kind, debtId, replaces = [] }) => ({
  debtId: kind === 'restructuring' && !debtId && t`Choose a debt.`,
  replaces: kind === 'consolidation' && replaces.length === 0 && t`Choose at least one debt.`
})
