import { mdiAlertOctagonOutline, mdiCalendarArrowRight, mdiCartPlus, mdiFileCheckOutline, mdiReceiptTextOutline, mdiTagOutline } from '@mdi/js'
import { Chip, Row, goTo } from '../Common/index.js'

const SHORTCUTS = [
  { kind: 'purchase', label: 'Purchase', icon: mdiCartPlus },
  { kind: 'penalty', label: 'Penalty', icon: mdiAlertOctagonOutline },
  { kind: 'fee', label: 'Fee', icon: mdiReceiptTextOutline },
  { kind: 'discount', label: 'Discount', icon: mdiTagOutline },
  { kind: 'extension', label: 'Extension', icon: mdiCalendarArrowRight },
  { kind: 'statement', label: 'Match my statement', icon: mdiFileCheckOutline }
]

/** One tap to the form for each thing, other than a payment, that moves a balance. */
export function EntryShortcuts ({ debt, only }) {
  const offered = SHORTCUTS.filter(({ kind }) => (!only || only.includes(kind)) && (kind !== 'extension' || debt.nextDue))
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {offered.map(({ kind, label, icon }) => (
        <Chip key={kind} icon={icon} onPress={() => goTo('EntryForm', { debtId: debt.id, kind })}>{label}</Chip>
      ))}
    </Row>
  )
}
