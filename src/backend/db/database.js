import { MIGRATIONS } from './migrations.js'

/**
 * Opens and migrates PostgreSQL if the config has its address, else the embedded database.
 * Resolves to `{ db, close }`. Each driver is loaded only when it is used.
 */
export async function openDatabase ({ databaseUrl, dataDir }) {
  if (databaseUrl) {
    const { openPostgres } = await import('./postgres.js')
    return openPostgres(databaseUrl, MIGRATIONS)
  }
  const { openEmbedded } = await import('./embedded.js')
  return openEmbedded(dataDir, MIGRATIONS)
}
