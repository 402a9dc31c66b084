import { Fragment, memo } from 'react'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { Button } from '../Button.jsx'
import { Notice } from '../Notice.jsx'

// A long form's other fields are below the fold, and follow a frame later.
const FIRST_FIELDS = 5

const resolve = (prop, values) => (typeof prop === 'function' ? prop(values) : prop)

// Memoised on plain props, so that a keystroke redraws one field.
const FormField = memo(function FormField ({ field, inputs, setEntry, ...live }) {
  const { Input, name, when, follow, read, write, ...props } = field
  const keepInput = read && (input => { inputs.current[name] = input })
  return <Input {...props} {...live} ref={keepInput} onChange={entry => setEntry(name, entry)} />
})

/** Draws the fields of a `useForm`, or `only` those named. `after` maps a field's name to what follows it. */
export function FormFields ({ form, only, after }) {
  const { shownFields, entries, values, errors, inputs, setEntry } = form
  const wanted = shownFields.filter(({ name }) => !only || only.includes(name))
  const drawsAll = useAfterPaint(true, wanted.length <= FIRST_FIELDS)
  return (drawsAll ? wanted : wanted.slice(0, FIRST_FIELDS)).map(field => (
    <Fragment key={field.name}>
      <FormField
        field={field}
        label={resolve(field.label, values)}
        hint={resolve(field.hint, values)}
        options={resolve(field.options, values)}
        value={entries[field.name]}
        error={errors[field.name]}
        inputs={inputs}
        setEntry={setEntry}
      />
      {after?.[field.name]}
    </Fragment>
  ))
}

/** Beside the Save button: why the save failed, or which fields to look at, as they may be out of view. */
export function FormProblems ({ form: { shownFields, values, errors } }) {
  const labels = shownFields.filter(({ name }) => errors[name]).map(({ label }) => resolve(label, values))
  if (labels.length > 0) return <Notice tone='warning'>Not saved yet. Check: {labels.join(', ')}</Notice>
  const message = Object.values(errors).find(Boolean)
  return message ? <Notice tone='danger'>{message}</Notice> : null
}

/** A form's footer: its problems, then the button that saves it. */
export function SaveBar ({ form, label = 'Save', disabled }) {
  return (
    <>
      <FormProblems form={form} />
      <Button keepsKeyboard busy={form.saving} disabled={disabled} onPress={form.submit}>{label}</Button>
    </>
  )
}
