import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { SetupError } from '../errors.js'

const CONNECT_TIMEOUT_MS = 10_000
const MIGRATION_LOCK = 0x61686f6e

// The query in flight gets the same error and the pool replaces the connection. Unheard, it would end the process.
const ignoreDroppedConnection = () => {}

function setUpConnection (client) {
  client.on('error', ignoreDroppedConnection)
  // On large tables PostgreSQL would spend far longer compiling our short queries than running them.
  return client.query('set jit = off')
}

async function connect (pool) {
  try {
    return await pool.connect()
  } catch (error) {
    throw new SetupError(`Cannot use the PostgreSQL database at DATABASE_URL: ${error.message || error.code}`)
  }
}

/** Processes that start together take turns, and the later ones find nothing left to do. */
async function migrateInTurn (pool, migrations) {
  const client = await connect(pool)
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle(client), migrations)
  } catch (error) {
    throw new SetupError(`Cannot set up the tables in the database at DATABASE_URL: ${(error.cause ?? error).message}`)
  } finally {
    // Closing the connection frees the lock.
    client.release(true)
  }
}

/** Drizzle's own keeps its connection for good when BEGIN fails, so a restart of PostgreSQL could use up the pool. */
const transactionOn = pool => async (work, options) => {
  const client = await pool.connect()
  try {
    return await drizzle(client).transaction(work, options)
  } finally {
    client.release()
  }
}

export async function openPostgres (connectionString, migrations) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true, onConnect: setUpConnection })
  pool.on('error', ignoreDroppedConnection)
  await migrateInTurn(pool, migrations)
  const db = Object.assign(drizzle(pool), { transaction: transactionOn(pool) })
  return { db, close: () => pool.end() }
}
