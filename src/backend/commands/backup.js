import { SetupError } from '../errors.js'
import { writeBackup } from '../services/backups.js'

export const backup = {
  usage: 'backup FILE',
  summary: 'Write the whole database to FILE.',
  async run ({ db, args: [file] }) {
    if (!file) throw new SetupError('Name the file to write, as in: backup ahon.backup.gz')
    await writeBackup(db, file)
    console.log(`Backed up to ${file}. It holds personal data: keep it private.`)
  }
}
