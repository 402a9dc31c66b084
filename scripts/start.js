#!/usr/bin/env node
// Takes a fresh clone to a running app. The later imports need what the earlier steps install.
import { installIfNeeded, isCheckout } from './install.js'

async function prepareCheckout () {
  installIfNeeded({ withDevTools: false })
  const { readProcessConfig } = await import('../src/backend/config.js')
  const { runProgram } = await import('../src/backend/errors.js')
  // A bad setting is reported now, not after the build.
  await runProgram(readProcessConfig)
  const { buildWebIfStale } = await import('./buildWeb.js')
  await buildWebIfStale()
}

if (process.argv[2] === 'admin') {
  process.argv.splice(2, 1)
  await import('../src/backend/commands/index.js')
} else {
  if (isCheckout) await prepareCheckout()
  await import('../src/index.js')
}
