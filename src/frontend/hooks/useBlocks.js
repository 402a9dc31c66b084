import { KEYS, dropItems, refresh } from '../helpers/forumCache.js'
import { defineActions } from './useForumActions.js'
import { usePagedList } from './usePagedList.js'

export const useBlocks = () => usePagedList({ queryKey: KEYS.blocks, path: '/forum/blocks' })

export const useBlockActions = defineActions((api, client) => ({
  /** Blocks the author of a post, and resolves to the block. */
  async block (target) {
    const block = await api.post('/forum/blocks', target)
    refresh(client, KEYS.all)
    return block
  },

  async unblock ({ id }) {
    await api.delete(`/forum/blocks/${id}`)
    dropItems(client, KEYS.blocks, block => block.id === id)
    refresh(client, KEYS.all)
  }
}))
