import { CLOSE_CODES } from '../../../shared/forum/constants.js'
import { rowsOf, sql } from '../../db/statements.js'
import { findMembership } from '../forum/members.js'

/** `{ user }` for a request that may open a socket, else `{ status }`. */
export async function admit ({ db, signIns }, request) {
  const [path, query] = request.url.split('?')
  // A household has a socket of its own, which a suspension from the forum does not close.
  const hearsHousehold = path === '/ws/household'
  if (path !== '/ws' && !hearsHousehold) return { status: 404 }
  const { user, signInId } = await signIns.signInOfSocketToken(new URLSearchParams(query).get('token'))
  if (!user) return { status: 401 }
  if (!hearsHousehold && (await findMembership(db, user)).suspension) return { status: 403 }
  return { user: { id: user.id, signInId, signInVersion: user.signInVersion, isModerator: user.isModerator, hearsHousehold } }
}

/** Closes the sockets whose owner may no longer have one, and brings the others' roles up to date. */
export async function recheck (db, clients) {
  if (clients.length === 0) return
  const rows = await rowsOf(db, sql`
    select u.id, u.sign_in_version, u.is_moderator, f.suspension_reason,
      array(select sign_in_id from ended_sign_ins where user_id = u.id) as ended_sign_in_ids
    from users u left join forum_profiles f on f.user_id = u.id
    where u.id = any(${clients.map(client => client.user.id)}::uuid[])`)
  const accounts = new Map(rows.map(row => [row.id, row]))
  for (const { socket, user } of clients) {
    const account = accounts.get(user.id)
    const hasEnded = account?.sign_in_version !== user.signInVersion || account.ended_sign_in_ids.includes(user.signInId)
    if (hasEnded) socket.close(CLOSE_CODES.signInEnded)
    else if (account.suspension_reason && !user.hearsHousehold) socket.close(CLOSE_CODES.suspended)
    else user.isModerator = account.is_moderator
  }
}
