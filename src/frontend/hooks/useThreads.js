import { useFocusEffect } from '@react-navigation/native'
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { LIMITS } from '../../shared/forum/constants.js'
import { hasContactDetails } from '../../shared/forum/contactDetails.js'
import { KEYS, cachedItems, dropItems, expireLists, patchThread, refresh } from '../helpers/forumCache.js'
import { postOnce } from '../helpers/forumPosting.js'
import { useApi } from './useApi.js'
import { useDebounced } from './useDebounced.js'
import { defineActions, optimistically } from './useForumActions.js'
import { useForumLive } from './useForumLive.js'
import { usePagedList } from './usePagedList.js'

const LIST_FRESH_MS = 15_000
const CHOICES = ['category', 'lenderEntryId']

export const threadPath = threadId => `/threads/${encodeURIComponent(threadId)}`

/**
 * `filters` are any of `{ category, view, q, lenderEntryId }`. What gets hidden leaves the list at once, and a list
 * that has aged is fetched again when its screen is returned to.
 */
export function useThreads (filters) {
  const client = useQueryClient()
  useForumLive()
  useFocusEffect(useCallback(() => {
    client.refetchQueries({ queryKey: KEYS.lists, type: 'active', stale: true }, { cancelRefetch: false })
  }, [client]))
  return usePagedList({ queryKey: [...KEYS.lists, filters], path: '/threads', params: filters, staleTime: LIST_FRESH_MS })
}

/**
 * Returns `fetchView(at)`, which gives `{ thread, replies }` with the replies from just before the one numbered `at`,
 * or else the first unread. Callers that ask at the same time share one request.
 */
export function useThreadView (threadId) {
  const api = useApi()
  const client = useQueryClient()
  return at => client.fetchQuery({
    queryKey: [...KEYS.view(threadId), at],
    queryFn: () => api.get(`${threadPath(threadId)}/view`, { at }),
    gcTime: 0,
    retry: false
  })
}

/**
 * Nothing is kept once the screen closes, as a post might be hidden while no one is listening. `summary` is its row,
 * if a list has it. Given `fetchView`, the thread first comes with its replies, and is refreshed alone.
 */
export function useThread (threadId, fetchView) {
  const api = useApi()
  const client = useQueryClient()
  const [summary] = useState(() => cachedItems(client, KEYS.lists).find(({ id }) => id === threadId))
  const query = useQuery({
    queryKey: KEYS.thread(threadId),
    queryFn: async ({ queryKey }) =>
      (fetchView && !client.getQueryData(queryKey) ? (await fetchView()).thread : api.get(threadPath(threadId))),
    gcTime: 0
  })
  return { query, summary, thread: query.error?.status === 404 ? undefined : query.data }
}

export function useSimilarThreads (typedTitle) {
  const api = useApi()
  useForumLive()
  const title = useDebounced(typedTitle.trim().slice(0, LIMITS.title.max), 500)
  const enabled = title.length >= LIMITS.title.min && !hasContactDetails(title)
  const { data } = useQuery({
    queryKey: [...KEYS.similar, title],
    queryFn: () => api.get('/threads/similar', { title }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled
  })
  return (enabled && data?.items) || []
}

export const useThreadActions = defineActions((api, client) => {
  function keep (thread) {
    client.setQueryData(KEYS.thread(thread.id), thread)
    expireLists(client)
    return thread
  }

  async function change (thread, after, request) {
    // Only these fields go back: the rest may have changed meanwhile, as when an answer is hidden.
    const before = Object.fromEntries(Object.keys(after).map(field => [field, thread[field]]))
    await optimistically({ show: fields => patchThread(client, thread.id, fields), before, after, request })
    expireLists(client)
  }

  return {
    postThread: async (fields, retry) => keep(await postOnce(api, '/threads', fields, { retry, choices: CHOICES })),
    editThread: async (threadId, { id, ...fields }) => keep(await api.patch(threadPath(threadId), fields)),

    async deleteThread ({ id }) {
      await api.delete(threadPath(id))
      dropItems(client, KEYS.lists, thread => thread.id === id)
      refresh(client, KEYS.unread)
    },

    toggleSaved: thread =>
      change(thread, { saved: !thread.saved }, () =>
        api[thread.saved ? 'delete' : 'put'](`${threadPath(thread.id)}/saved`)),

    /** `reply` is null to take the choice back. */
    acceptAnswer: (thread, reply) =>
      change(thread, { acceptedReply: reply, solved: Boolean(reply) }, () =>
        api.put(`${threadPath(thread.id)}/answer`, { replyId: reply?.id ?? null })),

    recountUnread: () => refresh(client, KEYS.unread),

    async markRead (threadId, number) {
      await api.put(`${threadPath(threadId)}/read`, { number })
      refresh(client, KEYS.unread)
      refresh(client, KEYS.thread(threadId))
      expireLists(client)
    }
  }
})
