import { useQuery } from '@tanstack/react-query'
import { KEYS } from '../helpers/forumCache.js'
import { useAccountValue } from './useAccountValue.js'
import { useApi } from './useApi.js'

const CHECK_EVERY_MS = 60_000

/** My forum name and avatar as last seen on this phone, so that the forum opens without waiting for them. */
export const useRememberedMember = () => useAccountValue('forum.member', null)

/** How many of my threads have unread replies, plus the notices that wait. Only a member keeps asking. */
export function useForumBadge () {
  const api = useApi()
  const [member] = useRememberedMember()
  const { data } = useQuery({
    queryKey: KEYS.unread,
    queryFn: () => api.get('/forum/unread'),
    refetchInterval: member ? CHECK_EVERY_MS : false
  })
  return data ? data.threads + data.notices : 0
}
