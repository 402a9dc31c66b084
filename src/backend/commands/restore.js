import { users } from '../db/schema/users.js'
import { SetupError } from '../errors.js'
import { restoreBackup } from '../services/backups.js'

export const restore = {
  usage: 'restore FILE [--replace]',
  summary: 'Load a backup. A database that has accounts needs --replace.',
  async run ({ db, args: [file], flags }) {
    if (!file) throw new SetupError('Name the backup to load, as in: restore ahon.backup.gz')
    if (await db.$count(users) > 0 && !flags.has('--replace')) {
      throw new SetupError('This database already has accounts. Add --replace to put the backup in their place.')
    }
    await restoreBackup(db, file)
    console.log(`Restored ${file}. Phones will send their newer records at their next sync.`)
  }
}
