import { t } from '@lingui/core/macro'
import { mdiShieldSearch } from '@mdi/js'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'

const useStyles = themedStyles(({ colors }) => ({ banner: { backgroundColor: colors.inSurface } }))

/** The banner slot, which holds a message of our own. It never goes in document editing, a payment form or a shopping list. */
export function HouseBanner () {
  const styles = useStyles()
  return (
    <Card flush style={styles.banner} testID='banner'>
      <ListRow
        icon={mdiShieldSearch}
        title={t`Check before you borrow`}
        subtitle={t`A message from Ahon`}
        endIcon={icons.next}
        onPress={() => goTo('LoanChecker')}
      />
    </Card>
  )
}
