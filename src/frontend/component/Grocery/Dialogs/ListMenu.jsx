import { mdiShareVariantOutline, mdiStarCogOutline, mdiTagOutline } from '@mdi/js'
import { countOf } from '../../../../shared/text.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { icons } from '../../../theme/icons.js'
import { Card, ListRow, Sheet, goTo, showUndoBar } from '../../Common/index.js'
import { useListStarters } from '../Planner/useListStarters.js'

export function ListMenu ({ plan, onClose }) {
  const { items, finished } = plan
  const actions = useGroceryActions(plan.period)
  const starters = useListStarters(plan)

  async function share () {
    try {
      if (await actions.share(items) === 'copied') showUndoBar('List copied. Paste it into a chat.')
    } catch {
      showUndoBar('The list could not be shared. Allow the clipboard for this app, then try again.')
    }
  }

  const clear = () => showUndoBar(`Removed ${countOf(items.length, 'item')}.`, actions.remove(items).undo)

  const rows = [
    ...(finished ? [] : starters),
    items.length > 0 && { icon: mdiShareVariantOutline, title: 'Share as text', subtitle: 'Items and prices, nothing about debts', onPress: share },
    { icon: mdiStarCogOutline, title: 'Staples', onPress: () => goTo('GroceryStaples') },
    { icon: mdiTagOutline, title: 'Prices you paid', onPress: () => goTo('GroceryPrices') },
    items.length > 0 && !finished && { icon: icons.delete, title: 'Clear this list', onPress: clear }
  ].filter(Boolean)

  return (
    <Sheet title='List options' onClose={onClose}>
      <Card flush>
        {rows.map(({ onPress, ...row }) => <ListRow key={row.title} {...row} onPress={() => { onClose(); onPress() }} />)}
      </Card>
    </Sheet>
  )
}
