import { msg, t } from '@lingui/core/macro'
import { mdiHandshakeOutline } from '@mdi/js'
import { formatNearDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { isStillOwed } from '../../../shared/payday/promises.js'
import { usePromiseActions, usePromises } from '../../hooks/usePromises.js'
import { icons } from '../../theme/icons.js'
import { Badge, Card, IconButton, ListRow, showUndoBar } from '../Common/index.js'

const STATES = {
  open: { tone: 'in', label: msg`Promised` },
  missed: { tone: 'danger', label: msg`Not paid yet` },
  replaced: { tone: 'muted', label: msg`Replaced by a new promise` },
  kept: { tone: 'good', label: msg`Kept`, icon: icons.done },
  keptLate: { tone: 'good', label: msg`Paid after the day`, icon: icons.done }
}
const MOST_SHOWN = 3

function PromiseRow ({ promise, today }) {
  const { remove } = usePromiseActions()
  const { tone, label, icon } = STATES[promise.state]
  const [amount, left] = [promise.amount, promise.left].map(formatMoney)
  const day = formatNearDay(promise.promisedFor, today)
  const removeIt = () => showUndoBar(t`Promise deleted.`, remove(promise).undo)
  return (
    <ListRow
      icon={mdiHandshakeOutline}
      title={t`${amount} by ${day}`}
      subtitle={promise.left > 0 && promise.left < promise.amount ? t`${left} still to pay` : undefined}
      trailing={<IconButton icon={icons.delete} tone='muted' label={t`Delete the promise for ${day}`} onPress={removeIt} />}
    >
      <Badge tone={tone} icon={icon}>{label}</Badge>
    </ListRow>
  )
}

/** A debt's latest promises and what became of each, or nothing while it has none. */
export function DebtPromises ({ debt }) {
  const promises = usePromises(debt)
  const shown = promises.filter((promise, index) => isStillOwed(promise) || index >= promises.length - MOST_SHOWN)
  return shown.length > 0 && <Card flush>{shown.map(promise => <PromiseRow key={promise.id} promise={promise} today={debt.today} />)}</Card>
}
