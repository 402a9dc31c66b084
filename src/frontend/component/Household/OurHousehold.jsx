import { plural, t } from '@lingui/core/macro'
import { mdiExitToApp, mdiFormatListChecks, mdiShieldLockOutline } from '@mdi/js'
import { useState } from 'react'
import { useAction } from '../../hooks/useAction.js'
import { useOpenBook } from '../../hooks/useGroceryList.js'
import { useHouseholdActions, useOwnWaitingCount } from '../../hooks/useHousehold.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, ListRow, Notice, Screen, Section, Sheet, goTo, showUndoBar } from '../Common/index.js'
import { CountingChoice } from './CountingChoice.jsx'
import { LeaveDialog } from './Dialogs/MemberDialogs.jsx'
import { Invitation } from './Invitation.jsx'
import { Members, Requests } from './Members.jsx'
import { WhatIsShared } from './WhatIsShared.jsx'

function OwnListOffer () {
  const count = useOwnWaitingCount()
  const { bringWaitingItems } = useHouseholdActions()
  const bring = () => showUndoBar(t`Moved to the shared list.`, bringWaitingItems().undo)
  const title = plural(count, { 1: '# item is still on your own list', other: '# items are still on your own list' })
  const move = <Button kind='quiet' onPress={bring}>{t`Move to the shared list`}</Button>
  return count > 0 && (
    <Notice icon={mdiFormatListChecks} title={title} actions={move}>
      {t`Only you see that list, and it counts in your budget too.`}
    </Notice>
  )
}

function MyBudget ({ counts }) {
  const { run, busy, error } = useAction(useHouseholdActions().chooseCounting)
  const [tapped, setTapped] = useState()

  function choose (choice) {
    if (busy) return
    setTapped(choice)
    run(choice)
  }

  return (
    <Section title={t`Count in my budget`}>
      <CountingChoice value={busy ? tapped : counts} onChange={choose} />
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </Section>
  )
}

export function OurHousehold ({ membership }) {
  const { choose } = useOpenBook()
  const [dialog, setDialog] = useState()
  const close = () => setDialog(undefined)

  function openList () {
    choose(true)
    goTo('Grocery')
  }

  return (
    <Screen title={t`Your household`} footer={<Button kind='secondary' onPress={openList}>{t`Open the shared list`}</Button>}>
      <Requests requests={membership.requests} />
      <OwnListOffer />
      <Members membership={membership} />
      {membership.isStarter && <Invitation membership={membership} />}
      <MyBudget counts={membership.counts} />
      <Card flush>
        <ListRow icon={mdiShieldLockOutline} title={t`What is shared`} endIcon={icons.next} onPress={() => setDialog('shared')} />
        <ListRow icon={mdiExitToApp} title={t`Leave the household`} onPress={() => setDialog('leave')} />
      </Card>
      {dialog === 'shared' && (
        <Sheet title={t`What is shared`} onClose={close}><WhatIsShared leadsDates={!membership.countsFrom} /></Sheet>
      )}
      {dialog === 'leave' && <LeaveDialog membership={membership} onClose={close} />}
    </Screen>
  )
}
