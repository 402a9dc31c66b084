import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { useDebounced } from '../../../hooks/useDebounced.js'
import { useReplies } from '../../../hooks/useReplies.js'
import { useThread, useThreadActions, useThreadView } from '../../../hooks/useThreads.js'

const LATEST_SHOWN = 5

/**
 * A thread, and where the member is in it. `goal` is the number of the reply to scroll to: the one `askedFor`, else
 * the first unread. Replies are loaded from just before it, so a long thread opens as quickly as a short one.
 */
export function useReading (threadId, askedFor) {
  const [askedGoal, jumpTo] = useState(askedFor)
  const fetchView = useThreadView(threadId)
  const { query, thread, summary } = useThread(threadId, () => fetchView(askedFor))

  // Reading moves the first unread on, so it is noted as it was on arrival.
  const [arrival, setArrival] = useState(null)
  if (thread && !arrival) setArrival({ firstNew: askedFor ? undefined : thread.firstUnreadNumber ?? undefined })
  const firstNew = arrival?.firstNew
  const goal = askedGoal ?? firstNew

  // Trying a failed thread again makes it pending, and its replies then share that request too.
  const enabled = Boolean(thread) || query.isPending
  const replies = useReplies({ threadId, askedGoal, enabled, fetchView: () => fetchView(arrival ? goal ?? 1 : askedFor) })

  // Being taken to a search result or to my own new reply passes over replies without reading them.
  const [hasSkipped, setHasSkipped] = useState(Boolean(askedFor))
  const skipAhead = () => setHasSkipped(thread.firstUnreadNumber !== null)

  function jumpToLatest () {
    setHasSkipped(false)
    jumpTo(Math.max(1, thread.lastNumber - LATEST_SHOWN + 1))
  }

  return { query, thread, summary, reading: { goal, firstNew, replies, hasSkipped, skipAhead, jumpTo, jumpToLatest } }
}

/**
 * Tells the server how far the member has read. Once they have skipped replies, only reading on from the first unread
 * one counts. Returns the list's `onViewableItemsChanged`.
 */
export function useReadMark ({ id, firstUnreadNumber }, hasSkipped) {
  const { markRead } = useThreadActions()
  const [furthest, setFurthest] = useState(0)
  const seen = useDebounced(furthest, 150)
  const isAhead = firstUnreadNumber !== null && seen >= firstUnreadNumber

  // A list must be given the same function for as long as it lives.
  const mustBeInView = useRef(Infinity)
  useLayoutEffect(() => {
    mustBeInView.current = hasSkipped ? Math.max(firstUnreadNumber ?? Infinity, furthest + 1) : Infinity
  })

  useEffect(() => {
    // If this fails the replies merely stay unread.
    if (isAhead) markRead(id, seen).catch(() => {})
  }, [markRead, id, seen, isAhead])

  return useCallback(({ viewableItems }) => {
    const numbers = viewableItems.map(({ item }) => item.number)
    if (Math.min(...numbers) <= mustBeInView.current) setFurthest(current => Math.max(current, ...numbers))
  }, [])
}
