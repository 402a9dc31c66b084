import { t } from '@lingui/core/macro'
import { Fragment, memo } from 'react'
import { say } from '../../../../shared/words.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { Button } from '../Button.jsx'
import { FirstFaultOf } from '../Fields/FieldFrame.jsx'
import { More } from '../More.jsx'
import { Notice } from '../Notice.jsx'

// A long form's other fields are below the fold, and follow a frame later.
const FIRST_FIELDS = 5

/** A field's label, hint or options, which may depend on the form's values. */
export const resolveProp = (prop, values) => say(typeof prop === 'function' ? prop(values) : prop)

// Memoised on plain props, so that a keystroke redraws one field.
const FormField = memo(function FormField ({ field, inputs, setEntry, refusal, ...live }) {
  const { Input, name, when, follow, read, write, more, ...props } = field
  const keepInput = read && (input => { inputs.current[name] = input })
  return (
    <FirstFaultOf value={refusal}>
      <Input {...props} {...live} ref={keepInput} onChange={entry => setEntry(name, entry)} />
    </FirstFaultOf>
  )
})

/** Draws the fields of a `useForm`, or `only` those named. `after` maps a field's name to what follows it. */
export function FormFields ({ form, only, after }) {
  const { shownFields, entries, values, errors, refusal, inputs, setEntry } = form
  const wanted = shownFields.filter(({ name }) => !only || only.includes(name))
  const first = wanted.filter(({ more }) => !more)
  const folded = wanted.filter(({ more }) => more)
  const drawsAll = useAfterPaint(true, first.length <= FIRST_FIELDS)
  const draw = field => (
    <Fragment key={field.name}>
      <FormField
        field={field}
        label={resolveProp(field.label, values)}
        hint={resolveProp(field.hint, values)}
        options={resolveProp(field.options, values)}
        value={entries[field.name]}
        error={errors[field.name]}
        refusal={refusal.firstAtFault === field.name ? refusal : undefined}
        inputs={inputs}
        setEntry={setEntry}
      />
      {after?.[field.name]}
    </Fragment>
  )
  return (
    <>
      {(drawsAll ? first : first.slice(0, FIRST_FIELDS)).map(draw)}
      {drawsAll && folded.length > 0 && <More needed={folded.some(({ name }) => errors[name])}>{folded.map(draw)}</More>}
    </>
  )
}

/** Beside the Save button: why the save failed, or which fields to look at, as they may be out of view. */
export function FormProblems ({ form: { shownFields, values, errors } }) {
  const labels = shownFields.filter(({ name }) => errors[name]).map(({ label }) => resolveProp(label, values))
  const fields = labels.join(', ')
  if (fields) return <Notice tone='warning'>{t`Not saved yet. Check: ${fields}`}</Notice>
  const message = Object.values(errors).find(Boolean)
  return message ? <Notice tone='danger'>{message}</Notice> : null
}

/** A form's footer: its problems, then the button that saves it. */
export function SaveBar ({ form, label = t`Save`, disabled }) {
  return (
    <>
      <FormProblems form={form} />
      <Button keepsKeyboard busy={form.saving} disabled={disabled} onPress={form.submit}>{label}</Button>
    </>
  )
}
