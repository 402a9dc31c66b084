import { readDatabaseConfig } from '../config.js'
import { openDatabase } from '../db/database.js'
import { SetupError, runProgram } from '../errors.js'
import { appointModerator } from './appointModerator.js'
import { backup } from './backup.js'
import { importLendersCommand } from './importLenders.js'
import { restore } from './restore.js'

const COMMANDS = [appointModerator, importLendersCommand, backup, restore]

const HELP = [
  'Usage: npm run admin -- COMMAND (or, once installed: ahon admin COMMAND)',
  ...COMMANDS.map(({ usage, summary }) => `\n  ${usage}\n    ${summary}`)
].join('\n')

const isFlag = word => word.startsWith('-')

/** An option that went unheard could turn a trial run into a real one. */
function checkOptions ({ usage }, flags) {
  const options = usage.match(/--[a-z-]+=?/g) ?? []
  const unknown = flags.find(flag => !options.includes(flag.replace(/=.*/, '=')))
  if (unknown) throw new SetupError(`Cannot use ${unknown}. Usage: ${usage}`)
  const keptByNpm = options.find(option => process.env[`npm_config_${option.slice(2).replace('=', '').replace('-', '_')}`])
  if (keptByNpm) throw new SetupError(`npm kept ${keptByNpm} for itself. Put -- before the command: npm run admin -- ${usage}`)
}

await runProgram(async () => {
  const [name, ...words] = process.argv.slice(2)
  const command = COMMANDS.find(({ usage }) => usage.split(' ')[0] === name)
  if (!command) throw new SetupError(HELP)
  const flags = words.filter(isFlag)
  checkOptions(command, flags)

  const { db, close } = await openDatabase(readDatabaseConfig())
  try {
    await command.run({ db, args: words.filter(word => !isFlag(word)), flags: new Set(flags) })
  } finally {
    await close()
  }
})
