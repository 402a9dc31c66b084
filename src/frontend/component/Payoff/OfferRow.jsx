import { t } from '@lingui/core/macro'
import { mdiScaleBalance } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'

/** With a `debtId`, the check starts as new terms on that debt. */
export const OfferRow = ({ debtId }) => (
  <Card flush>
    <ListRow
      icon={mdiScaleBalance}
      title={t`Check an offer`}
      subtitle={t`A new loan, new terms, or one loan in place of several`}
      endIcon={icons.next}
      onPress={() => goTo('OfferCheck', debtId && { debtId })}
    />
  </Card>
)
