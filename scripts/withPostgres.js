// Runs a command beside a throwaway PostgreSQL, whose address it gets in TEST_POSTGRES_URL.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { startPostgres } from './scratchPostgres.js'

const [command, ...args] = process.argv.slice(2)

const postgres = await startPostgres().catch(error => {
  console.error(error.message)
  process.exit(1)
})

try {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_POSTGRES_URL: postgres.url } })
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal))
  const [exitCode] = await once(child, 'exit')
  process.exitCode = exitCode ?? 1
} finally {
  await postgres.stop()
}
