import { useQuery } from '@tanstack/react-query'
import { KEYS } from '../helpers/forumCache.js'
import { useApi } from './useApi.js'
import { useForumSocket } from './useForumLive.js'
import { useRememberedMember } from './useForumProfile.js'
import { useSession } from './useSession.js'

const CHECK_EVERY_MS = 60_000

/**
 * `unread` is how many of my threads have unread replies, plus the notices that wait. `queue` is how many posts wait
 * for a moderator, who hears of each at once, on any screen. Someone who never joined does not keep asking.
 */
export function useForumBadge () {
  const api = useApi()
  const [member] = useRememberedMember()
  const isModerator = Boolean(useSession().user?.isModerator)
  useForumSocket({ isWanted: isModerator })
  const { data } = useQuery({
    queryKey: KEYS.unread,
    queryFn: () => api.get('/forum/unread'),
    staleTime: CHECK_EVERY_MS / 4,
    refetchInterval: member || isModerator ? CHECK_EVERY_MS : false
  })
  return { unread: data ? data.threads + data.notices : 0, queue: data?.queue ?? 0 }
}
