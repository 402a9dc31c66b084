import { plural, t } from '@lingui/core/macro'
import {
  mdiAccountMultipleOutline, mdiChartBar, mdiShareVariantOutline, mdiStarCogOutline, mdiStorefrontOutline,
  mdiTagOutline
} from '@mdi/js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { icons } from '../../../theme/icons.js'
import { Card, FieldFrame, ListRow, Sheet, goTo, showUndoBar } from '../../Common/index.js'
import { KindChooser } from '../Planner/KindChooser.jsx'
import { useListStarters } from '../Planner/useListStarters.js'

export function ListMenu ({ list, onShow, onClose }) {
  const { id: planId, period, items, waiting } = list
  const actions = useGroceryActions(period)
  const starters = useListStarters(list)
  const unbought = items.filter(item => !item.bought)

  // The menu stays open meanwhile: on iOS, closing it would close the share sheet too.
  async function share () {
    try {
      if (await actions.share(items.filter(item => !item.dropped)) === 'copied') {
        showUndoBar(t`List copied. Paste it into a chat.`)
      }
    } catch {
      showUndoBar(t`The list could not be shared. Allow the clipboard for this app, then try again.`)
    }
    onClose()
  }

  function clear () {
    const count = unbought.length
    showUndoBar(plural(count, { 1: 'Removed # item.', other: 'Removed # items.' }), actions.clear(unbought).undo)
  }

  const closingFirst = action => (...details) => {
    onClose()
    action(...details)
  }
  const link = (icon, title, screen) => ({ icon, title, onPress: closingFirst(() => goTo(screen, { planId })) })

  const rows = [
    ...starters.map(starter => ({ ...starter, onPress: closingFirst(starter.onPress) })),
    waiting.length > 0 && link(mdiStorefrontOutline, t`Cost at each store`, 'GroceryStores'),
    link(mdiTagOutline, t`Prices you paid`, 'GroceryPrices'),
    link(mdiChartBar, t`Grocery spending`, 'GroceryInsights'),
    link(mdiStarCogOutline, t`Staples`, 'GroceryStaples'),
    {
      icon: mdiAccountMultipleOutline,
      title: t`Your household`,
      subtitle: t`One list with your family`,
      onPress: closingFirst(() => goTo('Household'))
    },
    items.length > 0 &&
      {
        icon: mdiShareVariantOutline,
        title: t`Share as text`,
        subtitle: t`Items and prices, nothing about debts`,
        onPress: share
      },
    unbought.length > 0 && { icon: icons.delete, title: t`Remove what is not bought`, onPress: closingFirst(clear) }
  ].filter(Boolean)

  return (
    <Sheet title={t`List options`} onClose={onClose}>
      <FieldFrame label={t`Plan by`}><KindChooser period={period} onShow={closingFirst(onShow)} /></FieldFrame>
      <Card flush>{rows.map(row => <ListRow key={row.title} dense {...row} />)}</Card>
    </Sheet>
  )
}
