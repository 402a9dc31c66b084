import { Button } from '../Button.jsx'
import { Screen } from '../Screen.jsx'
import { FormFields, FormProblems } from './FormFields.jsx'
import { LeaveGuard } from './LeaveGuard.jsx'

/** A whole screen for a `useForm`: `intro`, the fields, `children`, and Save under the thumb. */
export function RecordForm ({ form, saveLabel = 'Save', intro, after, children, ...screen }) {
  const footer = (
    <>
      <FormProblems form={form} />
      <Button busy={form.saving} onPress={form.submit}>{saveLabel}</Button>
    </>
  )
  return (
    <Screen footer={footer} {...screen}>
      {intro}
      <FormFields form={form} after={after} />
      {children}
      <LeaveGuard form={form} />
    </Screen>
  )
}
