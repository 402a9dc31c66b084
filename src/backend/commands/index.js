import { readDatabaseConfig } from '../config.js'
import { openDatabase } from '../db/database.js'
import { SetupError, runProgram } from '../errors.js'
import { appointModerator } from './appointModerator.js'
import { backup } from './backup.js'
import { importLendersCommand } from './importLenders.js'
import { restore } from './restore.js'

const COMMANDS = [
  appointModerator,
  importLendersCommand,
  backup,
  restore
]

const HELP = [
  'Usage: npm run admin -- COMMAND (or, once installed: ahon admin COMMAND)',
  ...COMMANDS.map(({ usage, summary }) => `\n  ${usage}\n    ${summary}`)
].join('\n')

const isFlag = word => word.startsWith('--')

await runProgram(async () => {
  const [name, ...words] = process.argv.slice(2)
  const command = COMMANDS.find(({ usage }) => usage.split(' ')[0] === name)
  if (!command) throw new SetupError(HELP)

  const config = readDatabaseConfig()
  const { db, close } = await openDatabase(config)
  try {
    await command.run({ db, config, args: words.filter(word => !isFlag(word)), flags: new Set(words.filter(isFlag)) })
  } finally {
    await close()
  }
})
