import NetInfo from '@react-native-community/netinfo'

// Its probe would call a Google address. A connection that leads nowhere shows in the app's own failed calls.
NetInfo.configure({ reachabilityShouldRun: () => false })

let online = true
const listeners = new Set()

NetInfo.addEventListener(({ isConnected }) => {
  if (online === (isConnected !== false)) return
  online = !online
  listeners.forEach(listener => listener())
})

export const isOnline = () => online

export function watchOnline (listener) {
  listeners.add(listener)
  return () => { listeners.delete(listener) }
}
