import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { icons } from '../../../theme/icons.js'
import { IconButton, goBack, showUndoBar } from '../../Common/index.js'

/** Deletes the record that a form is editing. It asks nothing, since Undo is a tap away. */
export function DeleteEntryButton ({ form, collection, id, label = 'Delete entry', message = 'Entry deleted.' }) {
  const { remove } = useDebtActions()

  function deleteEntry () {
    if (form.settled.current) return
    form.release()
    showUndoBar(message, remove(collection, id))
    goBack()
  }

  return <IconButton icon={icons.delete} label={label} onPress={deleteEntry} />
}
