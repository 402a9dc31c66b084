import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { PROJECT_DIR } from '../src/backend/config.js'
import { scratchFolder } from '../test/support/scratch.js'
import { startTestServer } from '../test/support/server.js'
import { home } from './support/account.js'
import { expect, keptOffline, openPhone, test } from './support/test.js'

const PDF_WRITER = /\{url:"([^"]*drawPdf[^"]*)"[^}]*\},?/

/** Changes the page's title and removes the PDF writer. Returns the writer's former address. */
function deployNewVersion (webDir) {
  const [page, worker] = ['index.html', 'service-worker.js'].map(name => join(webDir, name))
  const formerWorker = readFileSync(worker, 'utf8')
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>Ahon', '<title>Newer'))
  writeFileSync(worker, formerWorker.replace(PDF_WRITER, '').replace('"index.html",revision:"', '$&newer'))
  const [, writer] = PDF_WRITER.exec(formerWorker)
  rmSync(join(webDir, writer))
  return `/${writer}`
}

test('a new version leaves an open page its own files, and shows at the next reload, offline too', async ({ browser }) => {
  const webDir = scratchFolder()
  cpSync(join(PROJECT_DIR, 'dist/web'), webDir, { recursive: true, filter: file => !/\.(br|gz)$/.test(file) })
  const server = await startTestServer({ webDir })
  const page = await openPhone(browser, server)
  try {
    await keptOffline(page)
    const formerFile = deployNewVersion(webDir)
    await page.evaluate(() => new Promise(resolve => {
      navigator.serviceWorker.addEventListener('controllerchange', () => resolve())
      navigator.serviceWorker.ready.then(registration => registration.update())
    }))
    // 'reload' passes over the browser's own cache, which a full phone empties.
    expect(await page.evaluate(async url => (await fetch(url, { cache: 'reload' })).status, formerFile)).toBe(200)

    await page.context().setOffline(true)
    await page.reload()
    await expect(page).toHaveTitle('Newer')
    await expect(home(page)).toBeVisible()
  } finally {
    await page.context().close()
    await server.stop()
  }
})
