import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect, useRef, useState } from 'react'
import { findProblems } from '../../shared/records/fields.js'
import { KEYS, refresh } from '../helpers/forumCache.js'
import { newId } from '../platform/ids'
import { useAccountValue } from './useAccountValue.js'
import { useStore } from './useRecords.js'

const NO_PROBLEMS = {}

const isRefusal = ({ status }) => status >= 400 && status < 500
const keyOf = name => `forum.draft.${name}`

/**
 * Whether a draft holds words that are still to be posted. If the answer to its post was lost
 * but the post is among `posts`, the draft is dropped once its composer `isClosed`.
 */
export function useWaitingDraft (name, { posts, isClosed }) {
  const [draft, setDraft] = useAccountValue(keyOf(name))
  const hasArrived = isClosed && draft?.isAsSent && posts.some(({ id }) => id === draft.id)
  useEffect(() => {
    if (hasArrived) setDraft(undefined)
  }, [hasArrived, setDraft])
  return Boolean(draft?.title || draft?.body)
}

/** Sets fields of a draft, beginning it from `blank` if need be, without redrawing when it changes. */
export function useDraftChange (name, blank) {
  const store = useStore()
  return useCallback(fields => {
    const current = store.getValue(keyOf(name)) ?? { ...blank, id: newId() }
    store.setValue(keyOf(name), { ...current, isAsSent: false, ...fields })
  }, [store, name, blank])
}

/**
 * A post being written. Every keystroke is kept on the phone together with the id that the post will have,
 * so neither a restart nor a retry loses or doubles it. `send(fields, isRetry)` gets `toFields(draft)` once that fits `schema`.
 * If the composer is closed before the answer comes, `onLateAnswer(error)` is called in place of `onSent`.
 */
export function useForumDraft ({ name, blank, schema, toFields, send, onSent, onLateAnswer }) {
  const client = useQueryClient()
  const [stored, setStored] = useAccountValue(keyOf(name))
  const [problems, setProblems] = useState(NO_PROBLEMS)
  const isSending = useRef(false)
  const isOpen = useRef(false)
  const draft = stored ?? blank
  const keep = useDraftChange(name, blank)

  useEffect(() => {
    isOpen.current = true
    return () => { isOpen.current = false }
  }, [])

  const request = useMutation({
    mutationFn: ({ fields, isRetry }) => send(fields, isRetry),
    // Words typed while the answer was on its way stay, and are sent as an edit.
    onSuccess: () => setStored(current => (current?.isAsSent ? undefined : current)),
    // A refusal settles this try, but not an earlier one that went unanswered.
    onError: (error, { isRetry }) => {
      const isUnconfirmed = isRetry || !isRefusal(error)
      // After a failed retry, the words that arrived may be older than these.
      setStored(current => current && { ...current, isUnconfirmed, isAsSent: current.isAsSent && !isRetry })
    },
    onSettled: (_, error) => {
      isSending.current = false
      if (isOpen.current) return
      refresh(client, KEYS.lists)
      onLateAnswer(error)
    }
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
    keep({ id, isUnconfirmed: true, isAsSent: true })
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
