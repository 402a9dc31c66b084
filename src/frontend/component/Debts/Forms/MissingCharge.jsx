import { msg, t } from '@lingui/core/macro'
import { DEBT_KINDS, kindOf } from '../../../../shared/debts/kinds.js'
import { formatMoney } from '../../../../shared/money.js'
import { Button, Notice } from '../../Common/index.js'

const BUTTONS = { penalty: msg`Add penalty`, fee: msg`Add fee`, purchase: msg`Add purchase` }

/** Offered when a payment is more than the balance, which usually means that a charge was never recorded. */
export function MissingCharge ({ debt, excess, onAdd }) {
  const amount = formatMoney(excess)
  const kinds = Object.keys(BUTTONS).filter(kind => kind === 'fee' || DEBT_KINDS[kindOf(debt)].takes.includes(kind))
  const actions = kinds.map(kind => <Button key={kind} kind='secondary' onPress={() => onAdd(kind)}>{BUTTONS[kind]}</Button>)
  return (
    <Notice title={t`Is a charge missing?`} actions={actions}>
      {t`If the lender added ${amount}, record that first. What was it?`}
    </Notice>
  )
}
