import { ENTRY_LABELS } from '../../../../shared/debts/labels.js'
import { formatMoney } from '../../../../shared/money.js'
import { Button, Notice } from '../../Common/index.js'

const KINDS = ['penalty', 'fee', 'purchase']

/** Offered when a payment is more than the balance, which usually means that a charge was never recorded. */
export function MissingCharge ({ excess, onAdd }) {
  const actions = KINDS.map(kind => (
    <Button key={kind} kind='secondary' label={`Add ${kind}`} onPress={() => onAdd(kind)}>{ENTRY_LABELS[kind]}</Button>
  ))
  return <Notice title='Is a charge missing?' actions={actions}>{`If the lender added ${formatMoney(excess)}, record that first. What was it?`}</Notice>
}
