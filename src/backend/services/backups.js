// A backup is a gzipped text file: a header line, then a line of JSON for each batch of rows.
import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { eq, isNotNull } from 'drizzle-orm'
import { installation } from '../db/schema/installation.js'
import { users } from '../db/schema/users.js'
import { countMigrations, readAllTables, replaceAllTables } from '../db/wholeDatabase.js'
import { SetupError } from '../errors.js'
import { startNewEpoch } from './syncPull.js'

const FORMAT = 'ahon-backup'

const modeOf = async db => (await db.select().from(installation))[0]?.mode

async function * backupLines (tx, header) {
  yield `${JSON.stringify(header)}\n`
  for await (const batch of readAllTables(tx)) yield `${JSON.stringify(batch)}\n`
}

/** One consistent moment of the database. The file gets its name only once it is whole. */
export async function writeBackup (db, file) {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`)
  const mode = await modeOf(db)
  if (!mode) throw new SetupError('No server has used this database, so there is nothing to back up. Check DATABASE_URL and DATA_DIR.')

  const header = { format: FORMAT, mode, migrations: await countMigrations(db) }
  const unfinished = `${file}.unfinished`
  await db.transaction(
    tx => pipeline(backupLines(tx, header), createGzip(), createWriteStream(unfinished, { mode: 0o600, flush: true })),
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  ).catch(error => {
    throw error.path ? new SetupError(`Cannot write ${file} (${error.code}).`) : error
  })
  await rename(unfinished, file)
}

async function * readBackup (file) {
  try {
    const text = createGunzip().setEncoding('utf8')
    createReadStream(file).on('error', error => text.destroy(error)).pipe(text)
    // Split here because readline loses an error that comes while its reader is busy.
    let unfinished = ''
    for await (const chunk of text) {
      const lines = chunk.split('\n')
      lines[0] = unfinished + lines[0]
      unfinished = lines.pop()
      for (const line of lines) yield JSON.parse(line)
    }
  } catch (error) {
    throw new SetupError(error.path ? `Cannot read ${file} (${error.code}).` : `${file} is damaged, or is not a backup. Nothing was changed.`)
  }
}

async function checkHeader (db, header) {
  if (header?.format !== FORMAT) throw new SetupError('That file is not a backup of Ahon.')
  if (header.migrations !== await countMigrations(db)) {
    throw new SetupError('That backup was made by a version with other tables. Restore it with that version, then upgrade.')
  }
  const mode = await modeOf(db) ?? header.mode
  if (mode !== header.mode) throw new SetupError(`That backup is of ${header.mode} mode, and this database belongs to ${mode} mode.`)
}

/** Replaces everything with the backup, or changes nothing. */
export async function restoreBackup (db, file) {
  const lines = readBackup(file)
  await checkHeader(db, (await lines.next()).value)

  await db.transaction(async tx => {
    const leaving = await tx.select().from(users).where(isNotNull(users.deletionRequestedAt))
    await replaceAllTables(tx, lines)
    // Going back in time does not take back a request to be erased.
    for (const { id, deletionRequestedAt, signInVersion } of leaving) {
      await tx.update(users).set({ deletionRequestedAt, signInVersion }).where(eq(users.id, id))
    }
    await startNewEpoch(tx)
    await tx.update(installation).set({ restoredAt: new Date() })
  })
}
