import { useCallback, useEffect, useState } from 'react'
import { useDebounced } from '../../../hooks/useDebounced.js'
import { useReplies } from '../../../hooks/useReplies.js'
import { useThreadActions } from '../../../hooks/useThreads.js'

const LATEST_SHOWN = 5
const SHOWN_BEFORE = 2
const NEAR_THE_START = 6

const firstToLoad = (goal = 1) => (goal <= NEAR_THE_START ? 1 : goal - SHOWN_BEFORE)

/**
 * Where the member is in a thread. `goal` is the number of the reply to scroll to: the one `askedFor`, else the
 * first unread. Replies are loaded from just before it, so a long thread opens as quickly as a short one.
 */
export function useReading ({ threadId, thread, summary, askedFor }) {
  const [place, setPlace] = useState(askedFor ? { goal: askedFor } : null)
  if (thread && !place) {
    const firstNew = thread.firstUnreadNumber ?? undefined
    setPlace({ goal: firstNew, firstNew })
  }
  // With nothing unread in the list, the first replies need not wait for the thread.
  const replies = useReplies(threadId, !place && summary?.unreadCount ? undefined : firstToLoad(place?.goal))

  const jumpTo = goal => setPlace({ ...place, goal })
  const jumpToLatest = () => jumpTo(Math.max(1, thread.lastNumber - LATEST_SHOWN + 1))
  return { ...place, replies, jumpTo, jumpToLatest }
}

/** Tells the server how far the member has read. Returns the list's `onViewableItemsChanged`. */
export function useReadMark ({ id, firstUnreadNumber }) {
  const { markRead } = useThreadActions()
  const [furthest, setFurthest] = useState(0)
  const seen = useDebounced(furthest, 150)
  const isAhead = firstUnreadNumber !== null && seen >= firstUnreadNumber

  useEffect(() => {
    // If this fails the replies merely stay unread.
    if (isAhead) markRead(id, seen).catch(() => {})
  }, [markRead, id, seen, isAhead])

  return useCallback(({ viewableItems }) => setFurthest(current => Math.max(current, ...viewableItems.map(({ item }) => item.number))), [])
}
