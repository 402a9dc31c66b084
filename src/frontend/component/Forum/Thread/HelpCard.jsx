import { t } from '@lingui/core/macro'
import { mdiLifebuoy } from '@mdi/js'
import { useState } from 'react'
import { formatMonth } from '../../../../shared/calendar.js'
import { FACTS_CHECKED } from '../../../../shared/philippines.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Card, ListRow, Sheet, Txt } from '../../Common/index.js'
import { OfficeList } from '../../Help/OfficeList.jsx'

const useStyles = themedStyles(({ colors }) => ({ card: { backgroundColor: colors.inSurface } }))

/** A member can attach it but not change it, so its numbers cannot be a scammer's. */
export function HelpCard () {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const month = formatMonth(FACTS_CHECKED)
  return (
    <Card flush style={styles.card}>
      <ListRow
        icon={mdiLifebuoy}
        title={t`Help card`}
        subtitle={t`Offices and hotlines`}
        endIcon={icons.next}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t`Offices and hotlines`} onClose={() => setIsOpen(false)}>
          <Txt variant='small' tone='muted'>
            {t`This list is built into the app, as of ${month}. Members cannot change it.`}
          </Txt>
          <OfficeList />
        </Sheet>
      )}
    </Card>
  )
}
