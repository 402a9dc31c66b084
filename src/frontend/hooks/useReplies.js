import { KEYS, dropReply, expireLists, placeReply, refresh } from '../helpers/forumCache.js'
import { postOnce } from '../helpers/forumPosting.js'
import { defineActions } from './useForumActions.js'
import { usePagedList } from './usePagedList.js'

export const replyPath = replyId => `/replies/${encodeURIComponent(replyId)}`

/** A thread's replies, starting with those that `fetchView` brings. Each `askedGoal` that a member jumps to starts a list of its own. */
export const useReplies = ({ threadId, askedGoal, fetchView, enabled }) => usePagedList({
  queryKey: [...KEYS.replies(threadId), askedGoal],
  path: '/replies',
  params: { threadId },
  fetchFirstPage: async () => (await fetchView()).replies,
  enabled,
  gcTime: 0
})

export const useReplyActions = defineActions((api, client) => {
  function noteChange (threadId) {
    refresh(client, KEYS.thread(threadId))
    expireLists(client)
  }

  function keep (reply) {
    placeReply(client, reply)
    noteChange(reply.threadId)
    return reply
  }

  return {
    postReply: async (fields, retry) => keep(await postOnce(api, '/replies', fields, { retry, choices: ['helpCard'] })),
    editReply: async (replyId, { body, helpCard }) => keep(await api.patch(replyPath(replyId), { body, helpCard })),

    async deleteReply ({ id, threadId }) {
      await api.delete(replyPath(id))
      dropReply(client, threadId, id)
      noteChange(threadId)
    }
  }
})
