export const CATEGORY_KEYS = ['ask', 'experience', 'lender_talk', 'tips']

export const AVATAR_KEYS = [
  'kalabaw', 'tarsier', 'jeepney', 'mangga', 'sampaguita', 'kubo', 'parol', 'halohalo',
  'pawikan', 'bangka', 'mayon', 'agila', 'buko', 'pandesal', 'butanding', 'araw'
]

export const SCAM_REASON = /* i18n */ { id: 'forum.reason.scam', message: 'Scam or loan offer' }

/** A reason is sent and stored as text. These are stored in English, and shown in the reader's language. */
export const REPORT_REASONS = [
  /* i18n */ { id: 'forum.reason.harassment', message: 'Harassment or threats' },
  SCAM_REASON,
  /* i18n */ { id: 'forum.reason.reveals', message: 'Reveals who someone is' },
  /* i18n */ { id: 'forum.reason.collector', message: 'Collector posing as a member' },
  /* i18n */ { id: 'forum.reason.spam', message: 'Spam' },
  /* i18n */ { id: 'forum.reason.harmful', message: 'Harmful or false advice' }
]

/** Never a reporter's own words, which could tell the author who they are. */
export const DEFAULT_REASON = /* i18n */ { id: 'forum.reason.default', message: 'This broke the forum rules.' }
export const EARLIER_ACCOUNT_REASON = /* i18n */ {
  id: 'forum.reason.earlierAccount',
  message: 'An earlier account of yours was suspended.'
}

export const LIMITS = {
  pseudonym: { min: 3, max: 20 },
  title: { min: 5, max: 120 },
  threadBody: 5000,
  replyBody: 2000,
  reason: 200,
  threadsPerDay: 10,
  repliesPerHour: 120,
  reportsPerDay: 30,
  reportsToHide: 3,
  hidesPerDayWhileNew: 3,
  dismissalsToDistrust: 3,
  newUntil: { posts: 3, days: 2 },
  formerNameDays: 90,
  pinned: 5
}

/** Why the server closes a socket that must not reconnect. */
export const CLOSE_CODES = { signInEnded: 4401, suspended: 4403 }
