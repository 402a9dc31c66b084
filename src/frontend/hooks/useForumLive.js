import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { createEventHandler } from '../helpers/forumEvents.js'
import { openLiveSocket } from '../helpers/liveSocket.js'
import { useApi } from './useApi.js'
import { useCanListen } from './useCanListen.js'
import { useForumProfile } from './useForumProfile.js'

// One socket an account, shared by the screens that hold it.
const connections = new WeakMap()

function holdSocket (client, api) {
  if (!connections.has(client)) {
    const getUrl = async () => `${api.socketUrl}?token=${(await api.post('/auth/socket-token')).token}`
    connections.set(client, { holders: 0, socket: openLiveSocket({ getUrl, onEvent: createEventHandler(client, api) }) })
  }
  const connection = connections.get(client)
  connection.holders++
  function release () {
    if (--connection.holders > 0) return
    connection.socket.close()
    connections.delete(client)
  }
  return { watch: connection.socket.watch, release }
}

/** Holds the socket while it `isWanted` and the app is online and in front, with a thread's events if one is named. */
export function useForumSocket ({ isWanted, threadId }) {
  const api = useApi()
  const client = useQueryClient()
  const shouldConnect = useCanListen() && isWanted

  useEffect(() => {
    if (!shouldConnect) return
    const { watch, release } = holdSocket(client, api)
    const unwatch = threadId && watch(threadId)
    return () => {
      if (unwatch) unwatch()
      release()
    }
  }, [client, api, threadId, shouldConnect])
}

/** Keeps the forum's cache live while a screen is mounted. The server gives a suspended member no socket. */
export const useForumLive = threadId => useForumSocket({ threadId, isWanted: !useForumProfile().suspension })
