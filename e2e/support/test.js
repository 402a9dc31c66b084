import { test as base, expect } from '@playwright/test'
import { spawnServer } from '../../test/support/server.js'
import { openPhone } from './phone.js'

export { expect }
export * from './phone.js'

/** `server` is the real one, shared by a worker's tests. `openPhone(options)` is described in phone.js. */
export const test = base.extend({
  // A file that sets this gets a server of its own.
  serverName: ['shared', { scope: 'worker', option: true }],

  server: [async ({ serverName }, use) => {
    const server = await spawnServer()
    await use(server)
    await server.stop()
  }, { scope: 'worker', timeout: 120_000 }],

  openPhone: async ({ browser, server }, use) => {
    const pages = []
    const faults = []
    await use(async options => {
      const page = await openPhone(browser, server, options)
      page.on('pageerror', error => faults.push(error.stack))
      page.on('request', request => /^https?:/.test(request.url()) && !request.url().startsWith(server.url) && faults.push(`Contacted ${request.url()}`))
      pages.push(page)
      return page
    })
    await Promise.all(pages.map(page => page.context().close()))
    expect(faults, 'no uncaught error and no outside host').toEqual([])
  }
})
