const EVENTS = ['online', 'offline']

export const isOnline = () => navigator.onLine

export function watchOnline (listener) {
  EVENTS.forEach(event => addEventListener(event, listener))
  return () => EVENTS.forEach(event => removeEventListener(event, listener))
}
