import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { PROJECT_DIR } from '../config.js'

export const MIGRATIONS = { migrationsFolder: join(PROJECT_DIR, 'drizzle') }

const NEW_TABLE = /(?<=create table (?:if not exists )?"?)\w+(?="? *\()/gi

const statementsOf = migrations => migrations.flatMap(migration => migration.sql)

export const countMigrations = () => readMigrationFiles(MIGRATIONS).length

/**
 * Calls `load` while the tables are as the first `count` migrations left them, and then runs the later ones,
 * which convert what it loaded as they would in an upgrade. Whatever the tables held before may be dropped.
 */
export async function withTablesOfVersion (tx, count, load) {
  const migrations = readMigrationFiles(MIGRATIONS)
  if (count === migrations.length) return load()

  const ownTables = statementsOf(migrations).join('\n').match(NEW_TABLE)
  await tx.execute(sql`drop table if exists ${sql.join(ownTables.map(sql.identifier), sql`, `)} cascade`)
  for (const statement of statementsOf(migrations.slice(0, count))) await tx.execute(sql.raw(statement))
  await load()
  for (const statement of statementsOf(migrations.slice(count))) await tx.execute(sql.raw(statement))
}
