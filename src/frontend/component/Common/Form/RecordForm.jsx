import { useLayoutEffect } from 'react'
import { Screen } from '../Screen.jsx'
import { hideUndoBar } from '../UndoBar.jsx'
import { FormFields, SaveBar } from './FormFields.jsx'
import { LeaveGuard } from './LeaveGuard.jsx'

/** A whole screen for a `useForm`: `intro`, the fields, `children`, and Save under the thumb. */
export function RecordForm ({ form, saveLabel, intro, after, children, ...screen }) {
  // The last screen's Undo would cover a field, and seem to be about this form.
  useLayoutEffect(hideUndoBar, [])
  return (
    <Screen footer={<SaveBar form={form} label={saveLabel} />} {...screen}>
      {intro}
      <FormFields form={form} after={after} />
      {children}
      <LeaveGuard form={form} />
    </Screen>
  )
}
