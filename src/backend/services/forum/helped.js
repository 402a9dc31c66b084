import { rowOf, sql } from '../../db/statements.js'
import { helpedColumns } from './columns.js'
import { describeHelped } from './describe.js'
import { announcePost, findPost, isPublic } from './posts.js'
import { notAvailable, ownHelped } from './refusals.js'

/** Gives or takes back my "this helped". */
export async function markHelped (db, user, target, helped) {
  const post = await findPost(db, target)
  if (!isPublic(post)) throw notAvailable(target.targetType)
  if (post.author_id === user.id) throw ownHelped()
  const changed = await rowOf(db, helped
    ? sql`insert into forum_helped (post_id, user_id) values (${post.id}, ${user.id}) on conflict do nothing returning post_id`
    : sql`delete from forum_helped where post_id = ${post.id} and user_id = ${user.id} returning post_id`)
  if (changed) await announcePost(db, post, 'changed')
  return describeHelped(await rowOf(db, sql`select ${helpedColumns(user)} from forum_posts p where p.id = ${post.id}`))
}
