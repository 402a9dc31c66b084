#!/usr/bin/env node
// Takes a fresh clone or a new install to a running app. The later imports need what the earlier steps install.
import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { installIfNeeded, isCheckout } from './install.js'

const USAGE = `Usage:
  ahon                 Start in local mode, and print the link to open.
  ahon --public        Start in public mode. See docs/deploying.md for its settings.
  ahon admin COMMAND   Back up, restore, appoint a moderator or import lenders.`

async function serve () {
  const { readProcessConfig } = await import('../src/backend/config.js')
  const { runProgram } = await import('../src/backend/errors.js')
  // A bad setting is reported now, not after the build.
  await runProgram(readProcessConfig)
  // In a process of its own, or the server would hold the build tools' 125 MB for as long as it runs.
  const build = spawnSync(process.execPath, [fileURLToPath(new URL('buildWeb.js', import.meta.url))], { stdio: 'inherit' })
  if (build.status !== 0) process.exit(1)
  await import('../src/index.js')
}

const words = process.argv.slice(2)
if (words[0] !== 'admin' && words.some(word => word !== '--public')) {
  console.error(USAGE)
  process.exit(1)
}

if (isCheckout) installIfNeeded({ withDevTools: false })

if (words[0] === 'admin') {
  process.argv.splice(2, 1)
  await import('../src/backend/commands/index.js')
} else {
  await serve()
}
