import { useQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { KEYS, editCached, refresh } from '../helpers/forumCache.js'
import { useAccountValue } from './useAccountValue.js'
import { useApi } from './useApi.js'
import { defineActions } from './useForumActions.js'
import { useProfile } from './useProfile.js'
import { useSession } from './useSession.js'

const FRESH_MS = 60_000

/** My forum name and avatar as last seen on this phone, so that the forum opens without waiting for them. */
export const useRememberedMember = () => useAccountValue('forum.member', null)

/** Whether I chose to read before joining. */
export const useReadsFirst = () => useAccountValue('forum.readsFirst', false)

/** `member` is my `{ pseudonym, avatarKey }`, or null before joining. `isKnown` is false until that can be told. */
export function useForumProfile () {
  const api = useApi()
  const [remembered, remember] = useRememberedMember()
  const query = useQuery({
    queryKey: KEYS.profile,
    queryFn: () => api.get('/forum/profile'),
    staleTime: FRESH_MS,
    // A suspended member has no socket to hear that it was lifted.
    refetchInterval: ({ state }) => Boolean(state.data?.suspension) && FRESH_MS
  })
  const { data } = query

  useEffect(() => {
    if (data) remember(data.profile ?? undefined)
  }, [data, remember])

  const member = data ? data.profile : remembered
  return { query, member, suspension: data?.suspension, isKnown: Boolean(data ?? remembered) }
}

export const useForumProfileActions = defineActions((api, client) => ({
  async saveProfile (fields) {
    const profile = await api.put('/forum/profile', fields)
    editCached(client, KEYS.profile, data => ({ ...data, profile }))
    refresh(client, KEYS.all)
  }
}))

/** The names that must stay out of the forum. They are compared on this phone and never sent. */
export function useRealNames () {
  const displayName = useSession().user?.displayName
  const { fullName } = useProfile().profile
  return useMemo(() => [displayName, fullName].filter(Boolean), [displayName, fullName])
}
