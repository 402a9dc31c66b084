import { msg } from '@lingui/core/macro'
import {
  mdiAlertOctagonOutline, mdiAutorenew, mdiCalendarArrowRight, mdiCartPlus, mdiCashPlus, mdiFileCheckOutline,
  mdiReceiptTextOutline, mdiTagOutline
} from '@mdi/js'
import { DEBT_KINDS, hasStatements, isRevolving, kindOf } from '../../../shared/debts/kinds.js'
import { ENTRY_LABELS } from '../../../shared/debts/labels.js'
import { Chip, Row, goTo } from '../Common/index.js'

const SHORTCUTS = {
  purchase: debt => (isRevolving(debt) ? { label: ENTRY_LABELS.purchase, icon: mdiCartPlus } : { label: msg`Borrowed more`, icon: mdiCashPlus }),
  penalty: () => ({ label: ENTRY_LABELS.penalty, icon: mdiAlertOctagonOutline }),
  fee: () => ({ label: ENTRY_LABELS.fee, icon: mdiReceiptTextOutline }),
  discount: debt => debt.balance > 0 && { label: ENTRY_LABELS.discount, icon: mdiTagOutline },
  extension: debt => debt.nextDue && { label: ENTRY_LABELS.extension, icon: mdiCalendarArrowRight },
  renewal: debt => debt.balance > 0 && { label: msg`Renew`, icon: mdiAutorenew },
  statement: debt =>
    ({ label: hasStatements(kindOf(debt)) ? msg`Match my statement` : msg`Update balance`, icon: mdiFileCheckOutline })
}

function open (debt, kind) {
  if (kind === 'renewal') goTo('DebtForm', { renews: debt.id })
  else goTo('EntryForm', { debtId: debt.id, kind })
}

/** One tap to the form for each thing, other than a payment, that this kind of debt has. `most` keeps the commonest. */
export function EntryShortcuts ({ debt, most }) {
  const offered = DEBT_KINDS[kindOf(debt)].takes
    .map(kind => ({ kind, ...SHORTCUTS[kind](debt) }))
    .filter(({ label }) => label)
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {offered.slice(0, most).map(({ kind, label, icon }) => <Chip key={kind} icon={icon} onPress={() => open(debt, kind)}>{label}</Chip>)}
    </Row>
  )
}
