/** What a moderator did, as the undo bar and the log say it. */
export const ACTION_WORDS = {
  uphold: 'Reports upheld, post removed',
  dismiss: 'Reports dismissed',
  hide: 'Post hidden',
  restore: 'Post restored',
  pin: 'Thread pinned',
  unpin: 'Thread unpinned',
  lock: 'Thread locked',
  unlock: 'Thread unlocked',
  suspend: 'Member suspended',
  unsuspend: 'Suspension lifted',
  add_lender: 'Lender entry added',
  edit_lender: 'Lender entry edited',
  remove_lender: 'Lender entry removed'
}
