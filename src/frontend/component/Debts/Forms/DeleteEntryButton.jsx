import { t } from '@lingui/core/macro'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { icons } from '../../../theme/icons.js'
import { IconButton, goBackSaying } from '../../Common/index.js'

/** Deletes the record that a form is editing. It asks nothing, since Undo is a tap away. */
export function DeleteEntryButton ({ form, debt, collection, id, label = t`Delete entry`, message = t`Entry deleted.` }) {
  const { removeEntry } = useDebtActions()

  function deleteEntry () {
    if (form.settled.current) return
    form.release()
    goBackSaying(message, removeEntry(debt, collection, id))
  }

  return <IconButton icon={icons.delete} label={label} onPress={deleteEntry} />
}
