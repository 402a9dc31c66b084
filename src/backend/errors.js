import { i18n } from '@lingui/core'
import { compileMessage } from '@lingui/message-utils/compileMessage'
import { say } from '../shared/words.js'
import { logLine } from './logLine.js'

// The server has no catalogue, and fills in each Message's own English. In production Lingui does that only when told to.
i18n.setMessagesCompiler(compileMessage)

/**
 * A request that the server turns down with a Message. Its answer has the English, and the `code` and `values`
 * from which the app says it in the user's language. `field` names the input at fault.
 */
export class Refusal extends Error {
  constructor (status, message, field) {
    super(field ? `${field}: ${say(message)}` : say(message))
    this.status = status
    this.answer = { message: this.message, code: message.id, values: message.values }
  }
}

export const signInEnded = () => new Refusal(401, /* i18n */ { id: 'server.signInEnded', message: 'Sign in again to continue.' })

/** Something that the operator has to put right. Only the message is printed. */
export class SetupError extends Error {}

/**
 * Logs where an error came from, never its message: Drizzle's messages hold a query's
 * parameters and google-auth-library's hold the token.
 */
export function logFault (during, error) {
  const code = error.code ?? error.cause?.code ?? ''
  const frames = error.stack.replace(error.message, '').match(/^ +at .*$/gm) ?? []
  console.error(logLine([`${during} failed: ${error.constructor.name} ${code}`, ...frames].join('\n')))
}

/** Runs a program's entry point, and ends the process with a plain message if it cannot do its job. */
export async function runProgram (main) {
  try {
    await main()
  } catch (error) {
    if (error instanceof SetupError) console.error(error.message)
    else logFault('The command', error)
    process.exit(1)
  }
}
