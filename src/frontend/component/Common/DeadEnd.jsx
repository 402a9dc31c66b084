import { t } from '@lingui/core/macro'
import { icons } from '../../theme/icons.js'
import { Button } from './Button.jsx'
import { goBack } from './navigate.js'
import { Screen } from './Screen.jsx'
import { EmptyState } from './States.jsx'

/** A screen whose subject is no longer there, or cannot be changed any more, with one way out. */
export function DeadEnd ({ screenTitle, icon = icons.search, title, message, leaveLabel = t`Go back`, onLeave = goBack }) {
  return (
    <Screen title={screenTitle}>
      <EmptyState icon={icon} title={title} message={message}>
        <Button onPress={() => onLeave()}>{leaveLabel}</Button>
      </EmptyState>
    </Screen>
  )
}
