import { mdiShieldSearch } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'

/** The banner slot, which holds a message of our own. It never goes in document editing, a payment form or a shopping list. */
export function HouseBanner () {
  return (
    <Card flush testID='banner'>
      <ListRow icon={mdiShieldSearch} title='Check a lender before you borrow' subtitle='A message from Ahon' endIcon={icons.next} onPress={() => goTo('LoanChecker')} />
    </Card>
  )
}
