import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js'
import { REPORT_REASONS } from '../../../../shared/forum/constants.js'
import { reportSchema } from '../../../../shared/forum/schemas.js'
import { Button, Card, FieldFrame, FormFields, FormProblems, ListRow, Sheet, Txt, useForm } from '../../Common/index.js'

const OTHER = 'Something else'

function PresetField ({ label, error, value, onChange }) {
  return (
    <FieldFrame error={error}>
      <Card flush role='radiogroup' aria-label={label}>
        {[...REPORT_REASONS, OTHER].map(reason => (
          <ListRow key={reason} role='radio' aria-checked={reason === value} icon={reason === value ? mdiRadioboxMarked : mdiRadioboxBlank} title={reason} onPress={() => onChange(reason)} />
        ))}
      </Card>
    </FieldFrame>
  )
}

const FIELDS = [
  { name: 'preset', Input: PresetField, label: 'Reason' },
  { name: 'reason', kind: 'text', label: 'In a few words', autoFocus: true, when: ({ preset }) => preset === OTHER }
]
const reasonSchema = reportSchema.pick(['reason'])
const toData = ({ preset, reason }) => ({ reason: (preset === OTHER ? reason : preset) ?? '' })

/** Asks why, from the preset reasons or in a few words, then waits for `request(reason)`. */
export function ReasonSheet ({ title, message, sendLabel, request, onClose, children }) {
  const form = useForm({ fields: FIELDS, schema: reasonSchema, toData, onSave: ({ reason }) => request(reason).then(onClose) })
  const footer = (
    <>
      <FormProblems form={form} />
      <Button busy={form.saving} disabled={!form.values.preset} onPress={form.submit}>{sendLabel}</Button>
    </>
  )
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Txt variant='small' tone='muted'>{message}</Txt>
      {children}
      <FormFields form={form} />
    </Sheet>
  )
}
