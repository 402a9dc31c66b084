import { msg } from '@lingui/core/macro'
import { REPORT_REASONS } from '../../../../shared/forum/constants.js'
import { reportSchema } from '../../../../shared/forum/schemas.js'
import { FieldFrame, FormFields, RadioList, SaveBar, Sheet, Txt, useForm } from '../../Common/index.js'

const OTHER = 'other'

const PRESETS = [
  ...REPORT_REASONS.map(title => ({ value: title.message, title })),
  { value: OTHER, title: msg`Something else` }
]

const PresetField = ({ error, ...field }) => (
  <FieldFrame error={error}><RadioList {...field} options={PRESETS} /></FieldFrame>
)

const FIELDS = [
  { name: 'preset', Input: PresetField, label: msg`Reason` },
  { name: 'reason', kind: 'text', label: msg`In a few words`, autoFocus: true, when: ({ preset }) => preset === OTHER }
]
const reasonSchema = reportSchema.pick(['reason'])
const toData = ({ preset, reason }) => ({ reason: (preset === OTHER ? reason : preset) ?? '' })

/** Asks why, from the preset reasons or in a few words, then waits for `request(reason)`. */
export function ReasonSheet ({ title, message, sendLabel, request, onClose, children }) {
  const form = useForm({
    fields: FIELDS,
    schema: reasonSchema,
    toData,
    onSave: ({ reason }) => request(reason).then(onClose)
  })
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SaveBar form={form} label={sendLabel} disabled={!form.values.preset} />}
    >
      <Txt variant='small' tone='muted'>{message}</Txt>
      {children}
      <FormFields form={form} />
    </Sheet>
  )
}
