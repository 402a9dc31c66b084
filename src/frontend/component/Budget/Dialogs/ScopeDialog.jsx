import { formatShortDay } from '../../../../shared/calendar.js'
import { icons } from '../../../theme/icons.js'
import { Button, Column, IconDialog } from '../../Common/index.js'

const VERBS = { edit: 'Edit', delete: 'Delete' }

/** Asks how far a change to a recurring line reaches, and answers 'once' or 'onward'. */
export function ScopeDialog ({ action, occurrence, onChoose, onClose }) {
  const kind = action === 'delete' ? 'danger' : 'secondary'
  return (
    <IconDialog
      icon={icons[action]}
      title={`${VERBS[action]} ${occurrence.label}`}
      message={`It repeats. Nothing before ${formatShortDay(occurrence.date)} changes.`}
      onClose={onClose}
      actions={
        <Column grow>
          <Button kind={kind} onPress={() => onChoose('once')}>This time only</Button>
          <Button kind={kind} onPress={() => onChoose('onward')}>This time and after</Button>
          <Button kind='quiet' onPress={onClose}>Cancel</Button>
        </Column>
      }
    />
  )
}
