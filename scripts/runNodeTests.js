// Node 20's test runner takes no globs, and would run helper files under test/ as tests.
import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

const files = process.argv.slice(2).flatMap(folder =>
  readdirSync(folder, { recursive: true }).filter(file => file.endsWith('.test.js')).map(file => join(folder, file)))

process.exit(spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], { stdio: 'inherit' }).status ?? 1)
