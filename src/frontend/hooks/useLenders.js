import { useQuery, useQueryClient } from '@tanstack/react-query'
import { LONGEST_LENDER_NAME } from '../../shared/lenders/entry.js'
import { cachedItems } from '../helpers/forumCache.js'
import { useApi } from './useApi.js'
import { useDebounced } from './useDebounced.js'
import { defineActions } from './useForumActions.js'
import { usePagedList } from './usePagedList.js'

const SEARCHES = ['lenders', 'search']
const STILL_TYPING = {
  lenders: [],
  similar: [],
  isLoading: true,
  isLoaded: false,
  isError: false,
  error: null,
  hasMore: false
}
const entryKey = lenderId => ['lenders', 'entry', lenderId]
const lenderPath = lenderId => `/lenders/${encodeURIComponent(lenderId)}`

/** The entries that hold the typed name, and `similar` names. With nothing typed it is idle, or lists all if `listsAll`. */
export function useLenderSearch (typed, { listsAll = false } = {}) {
  const text = typed.trim().slice(0, LONGEST_LENDER_NAME)
  const q = useDebounced(text)
  const enabled = listsAll || q !== ''
  const { items, firstPage, ...list } = usePagedList({
    queryKey: [...SEARCHES, q],
    path: '/lenders',
    params: { q },
    enabled
  })
  // What was found for an earlier name must not pass for this one's.
  if (q !== text) return { ...list, ...STILL_TYPING }
  return { ...list, lenders: items, similar: firstPage?.similar ?? [], isLoading: enabled && list.isLoading }
}

export function useLender (lenderId) {
  const api = useApi()
  const client = useQueryClient()
  const listed = () => cachedItems(client, SEARCHES).find(({ id }) => id === lenderId)
  return useQuery({
    queryKey: entryKey(lenderId),
    queryFn: () => api.get(lenderPath(lenderId)),
    placeholderData: listed,
    enabled: Boolean(lenderId)
  })
}

/** For moderators. */
export const useLenderActions = defineActions((api, client) => ({
  async saveLender (lenderId, fields) {
    const entry = await (lenderId ? api.put(lenderPath(lenderId), fields) : api.post('/lenders', fields))
    client.setQueryData(entryKey(entry.id), entry)
    client.resetQueries({ queryKey: SEARCHES })
    return entry
  },

  async removeLender (lenderId) {
    await api.delete(lenderPath(lenderId))
    client.resetQueries({ queryKey: SEARCHES })
    client.invalidateQueries({ queryKey: entryKey(lenderId), refetchType: 'none' })
  }
}))
