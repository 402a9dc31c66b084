import { t } from '@lingui/core/macro'
import { mdiAccountClockOutline, mdiAccountMultipleOutline } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { useHousehold } from '../../hooks/useHousehold.js'
import { icons } from '../../theme/icons.js'
import { space } from '../../theme/sizes.js'
import { Card, Column, IconButton, ListRow, Row, goTo } from '../Common/index.js'
import { BookChoice } from './BookChoice.jsx'
import { EndedNotice } from './EndedNotice.jsx'

const styles = StyleSheet.create({ top: { paddingTop: space.sm } })

const openHousehold = () => goTo('Household')

function BookSwitch () {
  return (
    <Row gap='xs'>
      <Column grow><BookChoice /></Column>
      <IconButton icon={mdiAccountMultipleOutline} label={t`Members`} onPress={openHousehold} />
    </Row>
  )
}

/** What a household adds to the top of the planner. For someone with none, that is nothing. */
export function AboveTheList () {
  const { membership, endedAs } = useHousehold()
  const isMember = membership?.status === 'active'
  const name = membership?.requests?.[0]?.name
  if (!isMember && !endedAs) return null
  return (
    <Column gap='xs' style={styles.top}>
      {isMember ? <BookSwitch /> : <EndedNotice />}
      {name !== undefined && (
        <Card flush>
          <ListRow
            dense
            icon={mdiAccountClockOutline}
            title={t`${name} wants to join`}
            endIcon={icons.next}
            onPress={openHousehold}
          />
        </Card>
      )}
    </Column>
  )
}
