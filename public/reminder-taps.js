/* global self */
// Part of the service worker. A tap on a reminder brings the app forward and tells it which due to open:
// by a message, or in the address of a page that has yet to load.
async function openDue (due) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true })
  if (!page) return self.clients.openWindow(`/#${new URLSearchParams({ due: due.kind, id: due.id, date: due.date })}`)
  page.postMessage({ tappedDue: due })
  return page.focus()
}

self.addEventListener('notificationclick', event => {
  event.notification.close()
  event.waitUntil(openDue(event.notification.data.due))
})
