import { rowOf, rowsOf, run, sql } from '../../db/statements.js'
import { LARGEST_POSITION, PAGE_AND_ONE, isPosition, pageOf, readCursor } from '../paging.js'
import { describeAuthor } from './describe.js'
import { findPost, isPublic } from './posts.js'
import { accountDeleted, notAvailable, ownBlock } from './refusals.js'

const describeBlock = row => ({ id: row.id, ...describeAuthor(row.pseudonym, row.avatar_key) })

export async function listBlocks (db, user, cursor) {
  const [before = LARGEST_POSITION] = readCursor(cursor, isPosition)
  const rows = await rowsOf(db, sql`
    select b.id, f.pseudonym, f.avatar_key from forum_blocks b join forum_profiles f on f.user_id = b.blocked_id
    where b.user_id = ${user.id} and b.id < ${before} order by b.id desc limit ${PAGE_AND_ONE}`)
  return pageOf(rows, describeBlock, row => [row.id])
}

export async function blockAuthor (db, user, target) {
  const post = await findPost(db, target)
  // The report that hides a post often comes just before its author is blocked.
  const mayHaveSeen = isPublic(post) || await rowOf(db, sql`
    select true from forum_reports where post_id = ${post?.id} and reporter_id = ${user.id} limit 1`)
  if (!mayHaveSeen) throw notAvailable(target.targetType)
  if (!post.author_id) throw accountDeleted()
  if (post.author_id === user.id) throw ownBlock()
  return describeBlock(await rowOf(db, sql`
    with block as (
      insert into forum_blocks (user_id, blocked_id) values (${user.id}, ${post.author_id})
      on conflict (user_id, blocked_id) do update set blocked_id = excluded.blocked_id returning id, blocked_id
    )
    select block.id, pseudonym, avatar_key from block join forum_profiles on user_id = block.blocked_id`))
}

export const unblock = (db, user, id) => run(db, sql`delete from forum_blocks where id = ${id} and user_id = ${user.id}`)
