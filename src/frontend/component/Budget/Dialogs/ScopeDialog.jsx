import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../../shared/calendar.js'
import { icons } from '../../../theme/icons.js'
import { Button, Column, IconDialog } from '../../Common/index.js'

/** Asks how far a change to a recurring line reaches, and answers 'once' or 'onward'. */
export function ScopeDialog ({ action, occurrence, onChoose, onClose }) {
  const kind = action === 'delete' ? 'danger' : 'secondary'
  const name = occurrence.label
  const day = formatShortDay(occurrence.date)
  return (
    <IconDialog
      icon={icons[action]}
      title={action === 'delete' ? t`Delete ${name}` : t`Edit ${name}`}
      message={t`It repeats. Nothing before ${day} changes.`}
      onClose={onClose}
      actions={
        <Column grow>
          <Button kind={kind} onPress={() => onChoose('once')}>{t`This time only`}</Button>
          <Button kind={kind} onPress={() => onChoose('onward')}>{t`This time and after`}</Button>
          <Button kind='quiet' onPress={onClose}>{t`Cancel`}</Button>
        </Column>
      }
    />
  )
}
