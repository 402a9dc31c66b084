// A restore takes the database back in time, but must not bring back what someone has taken down or ended since.
// What outlasts it waits in temporary tables, so that none of it passes through this process's memory.
import { sql } from 'drizzle-orm'
import { endStaysAgain } from './household/endings.js'
import { A_YEAR_FROM_NOW } from './lastingSuspensions.js'

const SET_ASIDE = [
  sql`create temp table kept_users on commit drop as
    select u.id, u.google_subject, u.display_name, u.created_at, u.is_moderator, u.deletion_requested_at,
      u.sign_in_version, u.suspended_until, f.suspension_reason
    from users u left join forum_profiles f on f.user_id = u.id`,
  sql`create temp table kept_posts on commit drop as
    select id, thread_seq, status, hidden_reason from forum_posts where status in ('deleted', 'removed')`,
  sql`create temp table kept_lenders on commit drop as select id, source, removed_at from lenders where removed_at is not null`,
  sql`create temp table kept_departures on commit drop as select id from household_members where status = 'ended'`,
  sql`create temp table kept_sign_outs on commit drop as table ended_sign_ins`,
  sql`create temp table kept_erasures on commit drop as table erased_accounts`,
  sql`create temp table kept_suspensions on commit drop as table lasting_suspensions`
]

const ERASURES = [
  sql`insert into erased_accounts table kept_erasures on conflict do nothing`,
  sql`delete from users where id in (select id from erased_accounts)`,
  sql`insert into lasting_suspensions table kept_suspensions
    on conflict (subject_hash) do update set ends_at = greatest(excluded.ends_at, lasting_suspensions.ends_at)`
]

const ACCOUNTS = [
  // An account that is newer than the backup needs its row only if something about it was ended.
  sql`insert into users (id, google_subject, display_name, created_at)
    select id, google_subject, display_name, created_at from kept_users
    where (sign_in_version > 0 or suspension_reason is not null or suspended_until is not null
        or id in (select user_id from kept_sign_outs))
      and id not in (select id from erased_accounts)
    on conflict do nothing`,
  // A request for deletion raises the version, and its cancelling follows it, which tells the later of two states.
  sql`update users u set sign_in_version = kept.sign_in_version, deletion_requested_at = kept.deletion_requested_at
    from kept_users kept
    where u.id = kept.id and (u.sign_in_version < kept.sign_in_version
      or u.sign_in_version = kept.sign_in_version and u.deletion_requested_at is not null and kept.deletion_requested_at is null)`,
  sql`insert into ended_sign_ins select * from kept_sign_outs where user_id in (select id from users) on conflict do nothing`,
  sql`update users u set is_moderator = false from kept_users kept where u.id = kept.id and u.is_moderator and not kept.is_moderator`
]

const SUSPENSIONS = [
  sql`update forum_profiles f set suspension_reason = kept.suspension_reason
    from kept_users kept where f.user_id = kept.id and kept.suspension_reason is not null`,
  sql`update users u set suspended_until = kept.suspended_until
    from kept_users kept where u.id = kept.id and kept.suspended_until is not null`,
  // Without a forum profile there is no post through which a moderator could lift it, so it ends by itself.
  sql`update users u set suspended_until = ${A_YEAR_FROM_NOW}
    from kept_users kept
    where u.id = kept.id and kept.suspension_reason is not null and not exists (select from forum_profiles where user_id = u.id)`
]

const POSTS = [
  // The moderator's action is lost with the rest of the log, so no entry there may undo the removal.
  sql`update forum_posts p set status = 'removed', hidden_reason = kept.hidden_reason, reported_at = null, decision_id = null
    from kept_posts kept where p.id = kept.id and kept.status = 'removed' and p.status not in ('removed', 'deleted')`,
  sql`update forum_reports r set status = 'upheld'
    from kept_posts kept where r.post_id = kept.id and kept.status = 'removed' and r.status = 'open'`,
  sql`update forum_posts p set status = 'deleted', title = null, title_words = null, body = '', words = '', hidden_reason = null
    from kept_posts kept where p.id = kept.id and kept.status = 'deleted' and p.status <> 'deleted'`,
  sql`update forum_threads t
    set reply_count = (select count(*) from forum_posts where thread_seq = t.seq and number > 0 and status = 'visible'),
      pinned = pinned and exists (select from forum_posts where thread_seq = t.seq and number = 0 and status = 'visible')
    where seq in (select p.thread_seq from forum_posts p join kept_posts using (id))`
]

const LENDERS = [
  sql`update lenders l set removed_at = kept.removed_at, source = kept.source from kept_lenders kept where l.id = kept.id`
]

/** Runs `goBackInTime`, then does again every erasure, request for one, sign-out, suspension, dismissal and removal. */
export async function keepingWhatWasTakenDown (tx, goBackInTime) {
  for (const statement of SET_ASIDE) await tx.execute(statement)
  await goBackInTime()
  for (const statement of [...ERASURES, ...ACCOUNTS, ...SUSPENSIONS, ...POSTS, ...LENDERS]) await tx.execute(statement)
  await endStaysAgain(tx, sql`(select id from kept_departures)`)
}
