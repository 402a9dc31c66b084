import { tidyPseudonym } from '../../shared/forum/pseudonyms.js'
import { rowOf, sql } from '../db/statements.js'
import { SetupError } from '../errors.js'
import { announceAccountChange } from '../services/realtime/events.js'

export const appointModerator = {
  usage: 'appoint-moderator FORUM_NAME [--remove]',
  summary: 'Make the member with this forum name a moderator, or with --remove an ordinary member again.',
  async run ({ db, args: [name], flags }) {
    if (!name) throw new SetupError('Give the member\'s forum name, as in: appoint-moderator AteLola')
    const isModerator = !flags.has('--remove')
    // The exact name: a name that only looks like it belongs to someone else.
    const member = await rowOf(db, sql`
      update users set is_moderator = ${isModerator} from forum_profiles
      where user_id = id and lower(pseudonym) = lower(${tidyPseudonym(name)}) returning id, pseudonym`)
    if (!member) throw new SetupError(`No member is called ${name}. They must sign in and choose a forum name first.`)
    await announceAccountChange(db, member.id)
    console.log(`${member.pseudonym} is ${isModerator ? 'now' : 'no longer'} a moderator. The app shows it when it is next opened.`)
  }
}
