import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { findProblems } from '../../../../shared/records/fields.js'
import { changedFields } from './changedFields.js'
import { withKind } from './fieldKinds.js'

const NO_REFUSAL = { problems: {} }

function toEntries (fields, values) {
  const entries = { ...values }
  for (const { name, write } of fields) {
    if (write && name in values) entries[name] = values[name] === undefined ? '' : write(values[name])
  }
  return entries
}

function readEntries (fields, entries) {
  const values = { ...entries }
  const unreadable = {}
  for (const { name, read } of fields) {
    if (!read) continue
    const { value, problem } = entries[name]?.trim() ? read(entries[name]) : {}
    values[name] = value
    if (problem) unreadable[name] = problem
  }
  const shownFields = fields.filter(({ when }) => !when || when(values))
  for (const { name } of fields) {
    if (shownFields.some(field => field.name === name)) continue
    values[name] = undefined
    delete unreadable[name]
  }
  return { values, unreadable, shownFields }
}

const hasAny = problems => Object.values(problems).some(Boolean)

/** Only a field that gains the focus has its text selected, and this one may still have it. */
function pointAt (input) {
  input?.blur()
  input?.focus()
}

/** A problem stands until its field changes or is hidden, also when another field did that. */
function standingProblems (refusal, entries, shownFields) {
  const isAmong = (fields, name) => fields.some(field => field.name === name)
  const stands = name =>
    entries[name] === refusal.entries[name] && isAmong(shownFields, name) === isAmong(refusal.shownFields, name)
  return Object.fromEntries(Object.entries(refusal.problems).filter(([name]) => stands(name)))
}

/**
 * A form's state. What was typed stays as typed; `values` is its reading, with empty and hidden fields undefined.
 * - `fields`: a constant or memoised list of `{ name, kind, label, when?(values), follow?(value, values), ...props }`.
 *   `follow` returns other values to set when the field changes. `label`, `hint` and `options` may be functions of the values.
 *   A field with `more: true` is folded away under the others.
 * - `initial`: the values to start from, read once.
 * - `toData(values)`: the record to check against `schema`; `check(data, values)` adds `{ field: message }` problems.
 * - `onSave(data, values, changed)`: runs once when all is valid. If it throws or rejects, its message is shown and the
 *   text stays. An edit commits only `changed`, so that what another phone did to the other fields meanwhile stays.
 */
export function useForm ({ fields: fieldList, initial = {}, schema, toData = values => values, check, onSave }) {
  const fields = useMemo(() => fieldList.map(withKind), [fieldList])
  const [entries, setEntries] = useState(() => toEntries(fields, initial))
  const [refusal, setRefusal] = useState(NO_REFUSAL)
  const [edited, setEdited] = useState(false)
  const [saving, setSaving] = useState(false)
  // True once nothing typed is left to lose. A ref, since a save navigates away before the next render.
  const settled = useRef(false)
  const savedEntries = useRef(entries)
  const inputs = useRef({})
  const { values, unreadable, shownFields } = useMemo(() => readEntries(fields, entries), [fields, entries])
  const errors = standingProblems(refusal, entries, shownFields)

  // Once the refusal is drawn, since it may have unfolded the field.
  useLayoutEffect(() => pointAt(inputs.current[refusal.firstAtFault]), [refusal])

  const change = useCallback(update => {
    settled.current = false
    setEdited(true)
    setEntries(update)
  }, [])

  const setValues = useCallback(patch => {
    change(current => ({ ...current, ...toEntries(fields, patch) }))
    setRefusal(NO_REFUSAL)
  }, [change, fields])

  const setEntry = useCallback((name, entry) => {
    change(current => {
      const next = { ...current, [name]: entry }
      const { follow } = fields.find(field => field.name === name)
      if (!follow) return next
      const { values } = readEntries(fields, next)
      return { ...next, ...toEntries(fields, follow(values[name], values) ?? {}) }
    })
  }, [change, fields])

  async function submit () {
    if (settled.current) return
    const data = toData(values)
    const invalid = { ...(schema && findProblems(schema, data)), ...unreadable }
    const problems = hasAny(invalid) ? invalid : { ...check?.(data, values) }
    const firstAtFault = shownFields.find(({ name }) => problems[name])?.name
    setRefusal({ problems, entries, shownFields, firstAtFault })
    if (hasAny(problems)) return

    settled.current = true
    try {
      const before = toData(readEntries(fields, savedEntries.current).values)
      const pending = onSave(data, values, changedFields(before, data))
      if (pending?.then) {
        setSaving(true)
        await pending
      }
      savedEntries.current = entries
      // What was typed while the save was under way is still unsaved.
      setEdited(!settled.current)
    } catch (error) {
      settled.current = false
      setRefusal({ problems: { '': error.message }, entries, shownFields })
    }
    setSaving(false)
  }

  /** Lets the screen be left with no question, as after deleting the record. */
  function release () {
    settled.current = true
  }

  return {
    shownFields, entries, values, errors, refusal, edited, saving, settled, inputs, setEntry, setValues, submit, release
  }
}
