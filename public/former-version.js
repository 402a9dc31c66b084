// Part of the service worker. A new version takes over at once and drops the old one's files, but a page that is
// still open may yet load its charts or its PDF writer. They are set aside here, where the worker also looks.
const FORMER_VERSION = 'former-version'

async function setAsidePresentFiles () {
  await self.caches.delete(FORMER_VERSION)
  const presentName = (await self.caches.keys()).find(name => name.startsWith('workbox-precache'))
  if (!presentName) return
  const [present, former] = await Promise.all([self.caches.open(presentName), self.caches.open(FORMER_VERSION)])
  for (const request of await present.keys()) await former.put(request, await present.match(request))
}

self.addEventListener('install', event => event.waitUntil(setAsidePresentFiles()))
