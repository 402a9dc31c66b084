import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { findProblems } from '../../shared/records/fields.js'
import { KEYS, refresh } from '../helpers/forumCache.js'
import { haveSameWords } from '../helpers/forumPosting.js'
import { newId } from '../platform/ids'
import { useAccountValue } from './useAccountValue.js'
import { useStore, useStoreReading } from './useRecords.js'

/**
 * @typedef {object} Draft The fields of a post being written, and how far its sending got.
 * @property {string} [id] The id that the post will have.
 * @property {boolean} [isUnconfirmed] It was sent and no answer came, so it may be published.
 * @property {boolean} [isAsSent] Nothing was changed since it was first sent.
 */

const NO_PROBLEMS = {}
const PREFIX = 'forum.draft.'
const NAME = /^(edit\.thread|edit\.reply|thread|reply)(?:\.([^]*))?$/

const isRefusal = ({ status }) => status >= 400 && status < 500
const hasWords = draft => Boolean(draft?.title || draft?.body)

/** The draft, no longer tied to a post that it was once sent as. */
const detached = draft => ({ ...draft, id: undefined, isUnconfirmed: false, isAsSent: false })

/** `kind` is "thread" (about a lender's id, if any), "reply" (to a thread's id), "edit.thread" or "edit.reply". */
export const draftName = (kind, aboutId) => (aboutId ? `${kind}.${aboutId}` : kind)

export const useStoredDraft = name => useAccountValue(PREFIX + name)

/** Every draft on this phone that holds words, as `{ name, kind, aboutId }`. */
export function useDraftList () {
  const names = useStoreReading(store =>
    JSON.stringify(store.valueNames().filter(key => key.startsWith(PREFIX) && hasWords(store.getValue(key)))))
  return useMemo(() => JSON.parse(names).map(key => {
    const [name, kind, aboutId] = key.slice(PREFIX.length).match(NAME)
    return { name, kind, aboutId }
  }), [names])
}

/**
 * Whether a draft holds words that are still to be posted. If the answer to its post was lost but the post is among
 * `posts`, then once its composer `isClosed` the draft is dropped, or kept as a new one if its words are different.
 */
export function useWaitingDraft (name, { posts, isClosed }) {
  const [draft, setDraft] = useStoredDraft(name)
  const arrived = isClosed && draft?.id && posts.find(({ id }) => id === draft.id)
  useEffect(() => {
    if (arrived) setDraft(draft.isAsSent || haveSameWords(draft, arrived) ? undefined : detached(draft))
  }, [arrived, draft, setDraft])
  return hasWords(draft)
}

/** Sets fields of a draft, beginning it from `blank` if need be, without redrawing when it changes. */
export function useDraftChange (name, blank) {
  const store = useStore()
  return useCallback(fields => {
    store.setValue(PREFIX + name, { ...(store.getValue(PREFIX + name) ?? blank), isAsSent: false, ...fields })
  }, [store, name, blank])
}

/**
 * A post being written. Every keystroke is kept on the phone together with the id that the post will have,
 * so neither a restart nor a retry loses or doubles it. `send(fields, retry)` gets `toFields(draft)` once that fits `schema`.
 * If the composer is closed before the answer comes, `onLateAnswer(error, post)` is called in place of `onSent`.
 */
export function useForumDraft ({ name, blank, schema, toFields, send, onSent, onLateAnswer }) {
  const client = useQueryClient()
  const [stored, setStored] = useStoredDraft(name)
  const [isLeftOver, setIsLeftOver] = useState(() => hasWords(stored))
  const [problems, setProblems] = useState(NO_PROBLEMS)
  const isSending = useRef(false)
  const isOpen = useRef(false)
  const firstSentHere = useRef(null)
  const draft = stored ?? blank
  const keep = useDraftChange(name, blank)

  useEffect(() => {
    isOpen.current = true
    return () => { isOpen.current = false }
  }, [])

  const request = useMutation({
    mutationFn: ({ fields, retry }) => send(fields, retry),
    // Words typed while the answer was on its way stay, as a draft of their own.
    onSuccess: (_, { fields }) =>
      setStored(current => current && (haveSameWords(current, fields) ? undefined : detached(current))),
    // A refusal settles this try, but not an earlier one that went unanswered, unless that post is gone.
    onError: (error, { retry }) => {
      const isSettled = isRefusal(error) && (!retry || error.status === 404)
      if (isSettled) setStored(current => current && detached(current))
    },
    onSettled: (post, error) => {
      isSending.current = false
      if (isOpen.current) return
      refresh(client, KEYS.lists)
      onLateAnswer(error, post)
    }
  })

  function change (fields) {
    keep(fields)
    setProblems(current => (Object.keys(fields).some(field => current[field]) ? NO_PROBLEMS : current))
  }

  function beginPost () {
    firstSentHere.current = newId()
    keep({ id: firstSentHere.current, isUnconfirmed: true, isAsSent: true })
    return firstSentHere.current
  }

  function submit () {
    if (isSending.current) return
    const written = toFields(draft)
    const found = findProblems(schema, written)
    setProblems(found ?? NO_PROBLEMS)
    if (found) return
    isSending.current = true
    const retry = draft.isUnconfirmed
      ? { isSameSitting: firstSentHere.current === draft.id, renewId: beginPost }
      : undefined
    request.mutate({ fields: { ...written, id: retry ? draft.id : beginPost() }, retry }, { onSuccess: onSent })
  }

  /** Returns the function that brings the draft back. */
  function discard () {
    setStored(undefined)
    setIsLeftOver(false)
    setProblems(NO_PROBLEMS)
    request.reset()
    return () => setStored(stored)
  }

  const { isPending, error } = request
  return { draft, problems, change, submit, discard, isStored: Boolean(stored), isLeftOver, isSending: isPending, error }
}
