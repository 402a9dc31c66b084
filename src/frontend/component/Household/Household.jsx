import { t } from '@lingui/core/macro'
import { mdiAccountClockOutline, mdiHomeHeart } from '@mdi/js'
import { useAction } from '../../hooks/useAction.js'
import { useHousehold, useHouseholdActions } from '../../hooks/useHousehold.js'
import { Button, EmptyState, Notice, Screen, goTo } from '../Common/index.js'
import { EndedNotice } from './EndedNotice.jsx'
import { OurHousehold } from './OurHousehold.jsx'

function NoHousehold () {
  const footer = (
    <>
      <Button onPress={() => goTo('HouseholdStart')}>{t`Start a household`}</Button>
      <Button kind='secondary' onPress={() => goTo('HouseholdJoin')}>{t`I have a code`}</Button>
    </>
  )
  return (
    <Screen title={t`Your household`} footer={footer}>
      <EndedNotice />
      <EmptyState
        icon={mdiHomeHeart}
        title={t`One list for the whole house`}
        message={t`Up to 6 people can add and tick items, each with their own account. Your debts and budget stay private.`}
      />
    </Screen>
  )
}

function Waiting ({ membership: { name } }) {
  const { run, busy, error } = useAction(useHouseholdActions().leave)
  const footer = (
    <>
      {error && <Notice tone='danger'>{error.message}</Notice>}
      <Button kind='secondary' busy={busy} onPress={run}>{t`Cancel my request`}</Button>
    </>
  )
  return (
    <Screen title={t`Your household`} footer={footer}>
      <EmptyState
        icon={mdiAccountClockOutline}
        title={t`Waiting for approval`}
        message={t`You asked to join as ${name}. Tell whoever gave you the code to open Grocery and approve you.`}
      />
    </Screen>
  )
}

export default function Household () {
  const { membership } = useHousehold()
  if (!membership) return <NoHousehold />
  return membership.status === 'active' ? <OurHousehold membership={membership} /> : <Waiting membership={membership} />
}
