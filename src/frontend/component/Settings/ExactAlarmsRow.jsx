import { t } from '@lingui/core/macro'
import { mdiAlarm, mdiOpenInNew } from '@mdi/js'
import { exactAlarmsNeedAllowing, openExactAlarmSettings } from '../../platform/exactAlarms.js'
import { Card, ListRow } from '../Common/index.js'

export function ExactAlarmsRow () {
  return exactAlarmsNeedAllowing() && (
    <Card flush>
      <ListRow
        icon={mdiAlarm}
        title={t`Get reminders on time`}
        subtitle={t`Allow Ahon under “Alarms & reminders”, or they may come late.`}
        endIcon={mdiOpenInNew}
        onPress={openExactAlarmSettings}
      />
    </Card>
  )
}
