import { msg, t } from '@lingui/core/macro'
import { mdiAccountClockOutline, mdiAccountMultipleOutline } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { useOpenBook } from '../../hooks/useGroceryList.js'
import { useHousehold } from '../../hooks/useHousehold.js'
import { icons } from '../../theme/icons.js'
import { space } from '../../theme/sizes.js'
import { Card, Column, IconButton, ListRow, Row, Segments, goTo } from '../Common/index.js'
import { EndedNotice } from './EndedNotice.jsx'

const BOOKS = [{ value: true, label: msg`Shared` }, { value: false, label: msg`Just mine` }]

const styles = StyleSheet.create({ top: { paddingTop: space.sm } })

const openHousehold = () => goTo('Household')

function BookSwitch () {
  const { isShared, choose } = useOpenBook()

  function show (shared) {
    choose(shared)
    // The two books' lists may start on different days, so the other opens on today's.
    goTo('Grocery')
  }

  return (
    <Row gap='xs'>
      <Column grow><Segments label={t`Whose list`} options={BOOKS} value={isShared} onChange={show} /></Column>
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
        <Card flush><ListRow dense icon={mdiAccountClockOutline} title={t`${name} wants to join`} endIcon={icons.next} onPress={openHousehold} /></Card>
      )}
    </Column>
  )
}
