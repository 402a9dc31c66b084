import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { icons } from '../../../theme/icons.js'
import { IconButton, goBackSaying } from '../../Common/index.js'

/** Deletes the record that a form is editing. It asks nothing, since Undo is a tap away. */
export function DeleteEntryButton ({ form, collection, id, label = 'Delete entry', message = 'Entry deleted.' }) {
  const { remove } = useDebtActions()

  function deleteEntry () {
    if (form.settled.current) return
    form.release()
    goBackSaying(message, remove(collection, id))
  }

  return <IconButton icon={icons.delete} label={label} onPress={deleteEntry} />
}
