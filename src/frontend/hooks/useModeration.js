import { REPORT_REASONS, SCAM_REASON } from '../../shared/forum/constants.js'
import { KEYS, dropItems, refresh } from '../helpers/forumCache.js'
import { defineActions } from './useForumActions.js'
import { usePagedList } from './usePagedList.js'

const ALREADY_REVIEWED = 409

export const cardIdOf = ({ targetType, targetId }) => `${targetType}:${targetId}`

export const useReportQueue = () => usePagedList({ queryKey: KEYS.queue, path: '/reports', idOf: cardIdOf })
export const useModerationLog = () => usePagedList({ queryKey: KEYS.log, path: '/moderation/actions' })

/** The author is told why, but a reporter's own words could give the reporter away, so only a preset is passed on. */
function reasonToRemove ({ reasons, flaggedFor }) {
  const presets = reasons.filter(({ reason }) => REPORT_REASONS.some(preset => preset.message === reason))
  const [commonest] = presets.sort((left, right) => right.count - left.count)
  return commonest?.reason ?? (flaggedFor === 'offer' ? SCAM_REASON.message : undefined)
}

/** `resolve` and `act` give the `{ actionId }` that `undo` takes. */
export const useModeratorActions = defineActions((api, client) => {
  const send = (path, body) => api.post(path, body).finally(() => { refresh(client, KEYS.all) })

  return {
    async resolve (card, status) {
      const { targetType, targetId } = card
      const reason = status === 'upheld' ? reasonToRemove(card) : undefined
      const queue = client.getQueryData(KEYS.queue)
      dropItems(client, KEYS.queue, other => cardIdOf(other) === cardIdOf(card))
      try {
        return await send('/reports/resolution', { targetType, targetId, status, reason })
      } catch (error) {
        if (error.status !== ALREADY_REVIEWED) client.setQueryData(KEYS.queue, queue)
        throw error
      }
    },
    act: (target, action, details) => send('/moderation/actions', { ...target, action, ...details }),
    undo: actionId => send(`/moderation/actions/${actionId}/undo`)
  }
})
