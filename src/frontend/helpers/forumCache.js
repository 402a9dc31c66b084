// The forum's query keys, and the edits that keep cached answers current between fetches.

export const KEYS = {
  all: ['forum'],
  profile: ['forum', 'profile'],
  unread: ['forum', 'unread'],
  notices: ['forum', 'notices'],
  blocks: ['forum', 'blocks'],
  lists: ['forum', 'lists'],
  similar: ['forum', 'similar'],
  thread: threadId => ['forum', 'thread', threadId],
  replies: threadId => ['forum', 'replies', threadId],
  view: threadId => ['forum', 'view', threadId],
  queue: ['forum', 'queue'],
  log: ['forum', 'log']
}

/**
 * Fetches again whatever is on screen under a key. An answer already on its way may predate the change,
 * so it is followed by one more fetch, which a whole burst of changes shares.
 */
export async function refresh (client, queryKey) {
  const invalidate = () => client.invalidateQueries({ queryKey }, { cancelRefetch: false })
  if (client.isFetching({ queryKey }) > 0) await invalidate()
  await invalidate()
}

/** Thread lists are not reordered under a reader's thumb: they are fetched when next looked at. */
export const expireLists = client => client.invalidateQueries({ queryKey: KEYS.lists, refetchType: 'none' })

export function editCached (client, queryKey, edit) {
  client.setQueriesData({ queryKey }, data => data && edit(data))
  if (client.isFetching({ queryKey }) > 0) refresh(client, queryKey)
}

/** `edit(items, page, index, pages)` gives the new items of each page of a list. */
export const editItems = (client, queryKey, edit) => editCached(client, queryKey, data => ({
  ...data,
  pages: data.pages.map((page, index, pages) => ({ ...page, items: edit(page.items, page, index, pages) }))
}))

export const dropItems = (client, queryKey, isDropped) =>
  editItems(client, queryKey, items => items.filter(item => !isDropped(item)))

export const cachedItems = (client, queryKey) =>
  client.getQueriesData({ queryKey }).flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])

export const patchThread = (client, threadId, fields) =>
  editCached(client, KEYS.thread(threadId), thread => ({ ...thread, ...fields }))

/** Brings a thread's row up to date where it stands, in every list. */
export function patchRows (client, { id, replyCount, unreadCount, lastActivityAt, hidden, status }) {
  const changes = { replyCount, unreadCount, lastActivityAt, hidden, status }
  editItems(client, KEYS.lists, rows => rows.map(row => (row.id === id ? { ...row, ...changes } : row)))
}

/** Puts a reply in its place among those loaded. One that belongs to a page not yet loaded will come with that page. */
export function placeReply (client, reply) {
  editItems(client, KEYS.replies(reply.threadId), (items, page, index, pages) => {
    const isPastStart = index === 0
      ? !page.previousCursor || reply.number >= items[0]?.number
      : reply.number > (pages[index - 1].items.at(-1)?.number ?? 0)
    const isBeforeEnd = !page.nextCursor || reply.number <= items.at(-1)?.number
    const others = items.filter(({ id }) => id !== reply.id)
    return isPastStart && isBeforeEnd ? [...others, reply].sort((left, right) => left.number - right.number) : items
  })
}

/** Takes a reply's words off every screen: the reply, quotes of it, the accepted answer and search results. */
export function dropReply (client, threadId, replyId) {
  const emptied = quote => ({ ...quote, author: null, excerpt: null })
  const withoutQuote = reply => (reply.quote?.id === replyId ? { ...reply, quote: emptied(reply.quote) } : reply)
  editItems(client, KEYS.replies(threadId), items => items.filter(({ id }) => id !== replyId).map(withoutQuote))
  editCached(client, KEYS.thread(threadId), thread =>
    (thread.acceptedReply?.id === replyId ? { ...thread, acceptedReply: null } : thread))
  dropItems(client, KEYS.lists, thread => thread.match?.replyId === replyId)
}
