import { useCallback, useEffect, useState } from 'react'
import { useDebounced } from '../../../hooks/useDebounced.js'
import { useReplies } from '../../../hooks/useReplies.js'
import { useThreadActions } from '../../../hooks/useThreads.js'

const LATEST_SHOWN = 5

/**
 * Where the member is in a thread: the replies from the one `askedFor`, else from the first unread.
 * `jumps` counts the times that the screen should scroll to the first of them.
 */
export function useReading ({ threadId, thread, summary, askedFor }) {
  const [place, setPlace] = useState(askedFor ? { from: askedFor, jumps: 1 } : null)
  if (thread && !place) {
    const firstNew = thread.firstUnreadNumber
    setPlace({ from: firstNew ?? 1, firstNew, jumps: firstNew ? 1 : 0 })
  }
  // With nothing unread in the list, the first replies need not wait for the thread.
  const replies = useReplies(threadId, place?.from ?? (summary?.unreadCount ? undefined : 1))

  const jumpTo = from => setPlace(current => ({ ...current, from, jumps: current.jumps + 1 }))
  const jumpToLatest = () => jumpTo(Math.max(1, thread.replyCount - LATEST_SHOWN + 1))
  return { replies, firstNew: place?.firstNew, jumps: place?.jumps ?? 0, jumpTo, jumpToLatest }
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
