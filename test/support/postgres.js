import { randomBytes } from 'node:crypto'
import pg from 'pg'

export { startPostgres } from '../../scripts/scratchPostgres.js'

/** The address of a new, empty database: in the given cluster, or in the one that scripts/withPostgres.js started. */
export async function createTestDatabase (clusterUrl = process.env.TEST_POSTGRES_URL) {
  if (!clusterUrl) throw new Error('This needs PostgreSQL: run it with "npm run test:postgres".')
  const name = `test_${randomBytes(8).toString('hex')}`
  const client = new pg.Client(clusterUrl)
  await client.connect()
  await client.query(`create database ${name}`)
  await client.end()
  return new URL(name, clusterUrl).href
}
