import { t } from '@lingui/core/macro'
import { mdiEyeOutline, mdiLockOutline } from '@mdi/js'
import { Card, Column, Icon, Row, Txt } from '../Common/index.js'

function Facts ({ title, icon, tone, lines }) {
  return (
    <Card>
      <Txt variant='strong' role='heading' aria-level={2}>{title}</Txt>
      {lines.filter(Boolean).map(line => (
        <Row key={line} top>
          <Icon icon={icon} size={18} tone={tone} />
          <Txt variant='small' grow>{line}</Txt>
        </Row>
      ))}
    </Card>
  )
}

/** `leadsDates` is for whoever starts the household, whose paydays its lists follow. */
export function WhatIsShared ({ leadsDates }) {
  const shared = [
    t`Your name in the household`,
    t`The shared lists, limits and staples, and who added or ticked what`,
    t`Trips on those lists: day, store, prices and total`,
    leadsDates && t`Your paydays, because each list starts on one`
  ]
  const kept = [
    t`Your debts, income, budget and letters`,
    t`How you paid: cash, card or store tab`,
    t`Your earlier trips, and lists you keep to yourself`,
    t`Your Google name, or who you are in the forum`
  ]
  return (
    <Column>
      <Facts title={t`Members will see`} icon={mdiEyeOutline} tone='in' lines={shared} />
      <Facts title={t`Members will never see`} icon={mdiLockOutline} tone='good' lines={kept} />
    </Column>
  )
}
