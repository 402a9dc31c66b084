// What can be done to any post, whether it opens a thread or replies to one.
import { KEYS, editCached, editItems, patchThread } from '../helpers/forumCache.js'
import { defineActions, optimistically } from './useForumActions.js'
import { replyPath } from './useReplies.js'
import { threadPath } from './useThreads.js'

export const isReply = post => 'threadId' in post

/** How the server is told which post, and through it which member, is meant. */
export const targetOf = post => ({ targetType: isReply(post) ? 'reply' : 'thread', targetId: post.id })

export const usePostActions = defineActions((api, client) => {
  function patchPost (post, fields) {
    if (!isReply(post)) return patchThread(client, post.id, fields)
    const patched = reply => (reply?.id === post.id ? { ...reply, ...fields } : reply)
    editItems(client, KEYS.replies(post.threadId), items => items.map(patched))
    editCached(client, KEYS.thread(post.threadId), thread => ({ ...thread, acceptedReply: patched(thread.acceptedReply) }))
  }

  return {
    toggleHelped (post) {
      const { helpedMe, helpedCount } = post
      const path = isReply(post) ? replyPath(post.id) : threadPath(post.id)
      return optimistically({
        show: fields => patchPost(post, fields),
        before: { helpedMe, helpedCount },
        after: { helpedMe: !helpedMe, helpedCount: helpedCount + (helpedMe ? -1 : 1) },
        request: () => api[helpedMe ? 'delete' : 'put'](`${path}/helped`)
      })
    },

    report: report => api.post('/reports', report)
  }
})
