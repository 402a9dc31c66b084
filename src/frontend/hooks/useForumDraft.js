import { useMutation } from '@tanstack/react-query'
import { useCallback, useRef, useState } from 'react'
import { findProblems } from '../../shared/records/fields.js'
import { newId } from '../platform/ids'
import { useAccountValue } from './useAccountValue.js'
import { useStore } from './useRecords.js'

const NO_PROBLEMS = {}

const keyOf = name => `forum.draft.${name}`

/** The stored draft of that name, or undefined, and its setter. */
export const useStoredDraft = name => useAccountValue(keyOf(name))

/** Sets fields of a draft, beginning it from `blank` if need be, without redrawing when it changes. */
export function useDraftChange (name, blank) {
  const store = useStore()
  return useCallback(fields => {
    const current = store.getValue(keyOf(name)) ?? { ...blank, id: newId() }
    store.setValue(keyOf(name), { ...current, ...fields })
  }, [store, name, blank])
}

/**
 * A post being written. Every keystroke is kept on the phone together with the id that the post will have,
 * so neither a restart nor a retry loses or doubles it. `send(fields, isRetry)` gets `toFields(draft)` once that fits `schema`.
 */
export function useForumDraft ({ name, blank, schema, toFields, send, onSent }) {
  const [stored, setStored] = useStoredDraft(name)
  const [problems, setProblems] = useState(NO_PROBLEMS)
  const isSending = useRef(false)
  const draft = stored ?? blank
  const keep = useDraftChange(name, blank)

  const request = useMutation({
    mutationFn: ({ fields, isRetry }) => send(fields, isRetry),
    onSuccess: () => setStored(undefined),
    // A refusal settles this try, but not an earlier one that went unanswered.
    onError: (error, { isRetry }) => keep({ isUnconfirmed: isRetry || error.unreachable || error.status >= 500 }),
    onSettled: () => { isSending.current = false }
  })

  function change (fields) {
    keep(fields)
    setProblems(current => (Object.keys(fields).some(field => current[field]) ? NO_PROBLEMS : current))
  }

  function submit () {
    if (isSending.current) return
    const id = draft.id ?? newId()
    const fields = { id, ...toFields(draft) }
    const found = findProblems(schema, fields)
    setProblems(found ?? NO_PROBLEMS)
    if (found) return
    isSending.current = true
    keep({ id, isUnconfirmed: true })
    request.mutate({ fields, isRetry: Boolean(draft.isUnconfirmed) }, { onSuccess: onSent })
  }

  /** Returns the function that brings the draft back. */
  function discard () {
    setStored(undefined)
    setProblems(NO_PROBLEMS)
    request.reset()
    return () => setStored(stored)
  }

  return { draft, problems, change, submit, discard, isStored: Boolean(stored), isSending: request.isPending, error: request.error }
}
