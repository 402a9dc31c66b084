import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const folders = []
process.on('exit', () => folders.forEach(folder => rmSync(folder, { recursive: true, force: true, maxRetries: 3 })))

/** A new empty folder, removed when this process ends. */
export function scratchFolder () {
  folders.push(mkdtempSync(join(tmpdir(), 'ahon-')))
  return folders.at(-1)
}
