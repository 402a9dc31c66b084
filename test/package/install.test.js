// Installs the working tree as a user would, with its dependencies fresh from the registry, and starts it.
import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { existsSync, readdirSync, realpathSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { chromium } from '@playwright/test'
import { LAUNCH_OPTIONS } from '../../e2e/support/chromium.js'
import { keptOffline, openPhone, openTab, text } from '../../e2e/support/phone.js'
import { PROJECT_DIR } from '../../src/backend/config.js'
import { debtRecord } from '../support/records.js'
import { scratchFolder } from '../support/scratch.js'
import { runNode, spawnServer } from '../support/server.js'

const WITH_INSTALL_SCRIPT = ':attr(scripts, [preinstall]), :attr(scripts, [install]), :attr(scripts, [postinstall])'

const run = async (cwd, program, ...args) => (await promisify(execFile)(program, args, { cwd })).stdout.trim()

async function packedFile () {
  const folder = scratchFolder()
  return join(folder, await run(PROJECT_DIR, 'npm', 'pack', '--pack-destination', folder))
}

async function gitUrl () {
  const folder = scratchFolder()
  await run(folder, 'git', 'init')
  await run(folder, 'git', '--work-tree', PROJECT_DIR, 'add', '--all')
  await run(folder, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '--quiet', '--no-gpg-sign', '--message=Test')
  return `git+${pathToFileURL(folder)}`
}

// Both sources give the same files. What differs is where npm puts the dependencies: inside the package, or beside it.
const WAYS = [
  { title: 'globally, from a git URL', source: gitUrl, options: ['--global'], command: 'bin/ahon' },
  { title: 'into a project, from npm pack', source: packedFile, options: [], command: 'node_modules/.bin/ahon' }
]

async function assertShowsDebt (server, records) {
  const browser = await chromium.launch(LAUNCH_OPTIONS)
  try {
    const page = await openPhone(browser, server, { name: 'ana', records })
    await openTab(page, 'Debts')
    await text(page, 'Aling Nena').first().waitFor()
    await keptOffline(page)
  } finally {
    await browser.close()
  }
}

async function installAndUse (t, { source, options, command }) {
  const [prefix, home] = [scratchFolder(), scratchFolder()]
  const npm = (...args) => run(prefix, 'npm', ...args, '--prefix', prefix, ...options)
  await npm('install', await source(), '--ignore-scripts', '--prefer-offline')
  const withScripts = JSON.parse(await npm('query', WITH_INSTALL_SCRIPT)).map(({ name }) => name)
  assert.deepEqual(withScripts, ['core-js'], 'a plain install would run only the script that prints core-js\'s thanks')

  const launch = { program: join(prefix, command), env: { HOME: home, DATA_DIR: '' } }
  const packageFolder = join(realpathSync(launch.program), '../..')
  const asInstalled = readdirSync(packageFolder)
  const first = await spawnServer(launch)
  t.after(first.kill)
  await assertShowsDebt(first, [debtRecord('debt', { lenderName: 'Aling Nena' })])
  await first.stop()

  assert.deepEqual(readdirSync(packageFolder), asInstalled, 'its own folder may be read-only')
  const [, dataDir] = /its data in (.*)/.exec(first.output())
  assert.ok(dataDir.startsWith(home))
  assert.ok(readdirSync(dataDir).includes('database'))
  const backup = join(home, 'backup.gz')
  await runNode(launch.program, ['admin', 'backup', backup], launch.env).ended
  assert.ok(existsSync(backup))

  const second = await spawnServer(launch)
  t.after(second.stop)
  assert.doesNotMatch(second.output(), /Building/)
  await assertShowsDebt(second, [])
}

test('the installed package starts in local mode, and keeps its data in the user\'s folder', { concurrency: true }, t =>
  Promise.all(WAYS.map(way => t.test(way.title, t => installAndUse(t, way)))))
