import { t } from '@lingui/core/macro'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { askBeforeClosing } from '../../../platform/closeGuard'
import { icons } from '../../../theme/icons.js'
import { ConfirmDialog } from '../Dialogs/IconDialog.jsx'

/** Asks before a screen is left with unsaved text in its form. */
export function LeaveGuard ({ form: { edited, settled } }) {
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState(null)

  usePreventRemove(edited, ({ data: { action } }) => (settled.current ? navigation.dispatch(action) : setHeldAction(action)))
  useEffect(() => (edited ? askBeforeClosing() : undefined), [edited])

  return heldAction && (
    <ConfirmDialog
      danger
      // Going to a tab also removes the screens under the open one.
      overAnyScreen
      icon={icons.edit}
      title={t`Leave without saving?`}
      message={t`What you typed here will be lost.`}
      cancelLabel={t`Keep editing`}
      confirmLabel={t`Leave`}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  )
}
