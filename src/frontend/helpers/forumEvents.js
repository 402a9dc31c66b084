import { KEYS, cachedItems, dropItems, dropReply, expireLists, patchRows, placeReply, refresh } from './forumCache.js'

/** Returns the function that brings the cache up to date with one socket event. Events carry ids only. */
export function createEventHandler (client, api) {
  const newestFetch = new Map()

  // One reply is fetched, not every page of its thread, since data costs the reader money.
  async function fetchReply ({ threadId, replyId }) {
    refresh(client, KEYS.thread(threadId))
    const request = api.get(`/replies/${encodeURIComponent(replyId)}`)
    newestFetch.set(replyId, request)
    const { reply, error } = await request.then(reply => ({ reply }), error => ({ error }))
    // A slow answer must not bring back a reply that has been hidden since.
    if (newestFetch.get(replyId) !== request) return
    newestFetch.delete(replyId)
    if (reply) placeReply(client, reply)
    else if (error.status === 404) dropReply(client, threadId, replyId)
    else refresh(client, KEYS.replies(threadId))
    expireLists(client)
  }

  function updateReply (ids) {
    const repliesKey = KEYS.replies(ids.threadId)
    if (cachedItems(client, repliesKey).some(({ quote }) => quote?.id === ids.replyId)) refresh(client, repliesKey)
    fetchReply(ids)
  }

  // Everyone hears of it. With its thread open, its author and moderators get it back, marked as hidden.
  function hideReply (ids) {
    dropReply(client, ids.threadId, ids.replyId)
    if (client.getQueryState(KEYS.thread(ids.threadId))) fetchReply(ids)
    else expireLists(client)
  }

  function addReply (ids) {
    refresh(client, KEYS.unread)
    fetchReply(ids)
  }

  async function updateRow ({ threadId }) {
    if (!cachedItems(client, KEYS.lists).some(({ id }) => id === threadId)) return expireLists(client)
    const thread = await api.get(`/threads/${encodeURIComponent(threadId)}`).catch(() => null)
    if (thread) patchRows(client, thread)
    expireLists(client)
  }

  function noteUnread (ids) {
    refresh(client, KEYS.unread)
    updateRow(ids)
  }

  function hideThread ({ threadId }) {
    dropItems(client, KEYS.lists, ({ id, isMine }) => id === threadId && !isMine)
    refresh(client, KEYS.similar)
    refresh(client, KEYS.thread(threadId))
    updateRow({ threadId })
  }

  function updateThread ({ threadId }) {
    refresh(client, KEYS.thread(threadId))
    expireLists(client)
  }

  const refreshing = (...keys) => () => keys.forEach(key => refresh(client, key))
  const handlers = {
    connected: refreshing(KEYS.all),
    suspended: refreshing(KEYS.all),
    'forum.changed': refreshing(KEYS.all),
    'reply.created': addReply,
    'reply.changed': updateReply,
    'reply.hidden': hideReply,
    'thread.changed': updateThread,
    'thread.hidden': hideThread,
    'thread.unread': noteUnread,
    'notice.changed': refreshing(KEYS.notices, KEYS.unread),
    'notice.created': refreshing(KEYS.notices, KEYS.unread),
    'report.opened': refreshing(KEYS.queue, KEYS.unread),
    'report.resolved': refreshing(KEYS.queue, KEYS.log, KEYS.unread)
  }
  return message => handlers[message.event]?.(message)
}
