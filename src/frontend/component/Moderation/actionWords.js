import { msg } from '@lingui/core/macro'

/** What a moderator did, as the undo bar and the log say it. */
export const ACTION_WORDS = {
  uphold: msg`Post removed`,
  dismiss: msg`Post kept`,
  hide: msg`Post hidden`,
  restore: msg`Post restored`,
  restore_all: msg`All that the same reporters hid was restored`,
  pin: msg`Thread pinned`,
  unpin: msg`Thread unpinned`,
  lock: msg`Thread locked`,
  unlock: msg`Thread unlocked`,
  suspend: msg`Member suspended`,
  unsuspend: msg`Suspension lifted`,
  add_lender: msg`Lender entry added`,
  edit_lender: msg`Lender entry edited`,
  remove_lender: msg`Lender entry removed`
}
