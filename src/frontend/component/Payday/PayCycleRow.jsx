import { t } from '@lingui/core/macro'
import { mdiCalendarMonthOutline } from '@mdi/js'
import { formatShortDay } from '../../../shared/calendar.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useToday } from '../../hooks/useToday.js'
import { icons } from '../../theme/icons.js'
import { ListRow, goTo } from '../Common/index.js'
import { describeCycle } from './payCycleFields.js'

function describeLatest (cycle, today) {
  const paydays = describeCycle(cycle)
  if (!(cycle.from > today)) return paydays
  const day = formatShortDay(cycle.from)
  return t`${paydays}, from ${day}`
}

export function PayCycleRow () {
  const { payCycles } = useProfile()
  const today = useToday()
  return (
    <ListRow
      icon={mdiCalendarMonthOutline}
      title={t`Pay frequency`}
      subtitle={describeLatest(payCycles.at(-1), today)}
      endIcon={icons.next}
      onPress={() => goTo('PayCycleForm')}
    />
  )
}
