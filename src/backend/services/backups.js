// A backup is a gzipped text file: a header line, then a line of JSON for each batch of rows.
import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { countMigrations, withTablesOfVersion } from '../db/migrations.js'
import { installation } from '../db/schema/installation.js'
import { UnknownBatch, readAllTables, replaceAllTables } from '../db/wholeDatabase.js'
import { SetupError } from '../errors.js'
import { keepingWhatWasTakenDown } from './outlastingRestores.js'
import { startNewEpoch } from './syncPull.js'

const FORMAT = 'ahon-backup'
const MIGRATIONS_OF_FIRST_RELEASE = 2
const NOT_GZIP = 'incorrect header check'

const damaged = file => new SetupError(`${file} is damaged, or is not a backup. Nothing was changed.`)

// PostgreSQL's classes of error for a bad value and for a broken constraint.
const isBadData = error => error instanceof UnknownBatch || /^2[23]/.test(error.cause?.code)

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

  const header = { format: FORMAT, mode, migrations: countMigrations() }
  const unfinished = `${file}.unfinished`
  await db.transaction(
    tx => pipeline(backupLines(tx, header), createGzip(), createWriteStream(unfinished, { mode: 0o600, flush: true })),
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  ).catch(error => {
    throw error.path ? new SetupError(`Cannot write ${file} (${error.code}).`) : error
  })
  await rename(unfinished, file)
}

// Split here because readline loses an error that comes while its reader is busy.
async function * linesIn (text) {
  let unfinished = ''
  for await (const chunk of text) {
    const lines = chunk.split('\n')
    lines[0] = unfinished + lines[0]
    unfinished = lines.pop()
    yield * lines
  }
  yield unfinished
}

async function * readBackup (file) {
  const text = createGunzip().setEncoding('utf8')
  createReadStream(file).on('error', error => text.destroy(error)).pipe(text)
  try {
    for await (const line of linesIn(text)) if (line.trim()) yield JSON.parse(line)
  } catch (error) {
    if (error.path) throw new SetupError(`Cannot read ${file} (${error.code}).`)
    if (error.message === NOT_GZIP) throw new SetupError(`${file} is not a gzip file, as a backup is. If it was unpacked, run gzip on it.`)
    throw damaged(file)
  }
}

async function checkHeader (db, header) {
  const isOurs = header?.format === FORMAT && Number.isInteger(header.migrations) && header.migrations >= MIGRATIONS_OF_FIRST_RELEASE
  if (!isOurs) throw new SetupError('That file is not a backup of Ahon.')
  if (header.migrations > countMigrations()) {
    throw new SetupError('That backup was made by a newer version of Ahon. Upgrade first, then restore it.')
  }
  const mode = await modeOf(db) ?? header.mode
  if (mode !== header.mode) throw new SetupError(`That backup is of ${header.mode} mode, and this database belongs to ${mode} mode.`)
}

/** Replaces everything with a backup of this or any earlier version, or changes nothing. */
export async function restoreBackup (db, file) {
  const lines = readBackup(file)
  const { value: header } = await lines.next()
  await checkHeader(db, header)

  await db.transaction(async tx => {
    const load = () => withTablesOfVersion(tx, header.migrations, () => replaceAllTables(tx, lines))
    await keepingWhatWasTakenDown(tx, load)
    await startNewEpoch(tx)
    await tx.update(installation).set({ restoredAt: new Date() })
  }).catch(error => {
    throw isBadData(error) ? damaged(file) : error
  })
}
