import { KEYS, dropItems, refresh } from '../helpers/forumCache.js'
import { defineActions } from './useForumActions.js'
import { usePagedList } from './usePagedList.js'

/** What moderators did to my posts or to me. */
export const useNotices = () => usePagedList({ queryKey: KEYS.notices, path: '/forum/notices' })

export const useNoticeActions = defineActions((api, client) => ({
  dismiss ({ id }) {
    dropItems(client, KEYS.notices, notice => notice.id === id)
    return api.delete(`/forum/notices/${id}`).finally(() => {
      refresh(client, KEYS.notices)
      refresh(client, KEYS.unread)
    })
  }
}))
