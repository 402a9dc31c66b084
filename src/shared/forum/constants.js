export const CATEGORIES = [
  { value: 'ask', label: 'Ask', hint: 'A question for other borrowers' },
  { value: 'experience', label: 'Experience', hint: 'What happened to you' },
  { value: 'lender_talk', label: 'Lender talk', hint: 'About a lender or loan app' },
  { value: 'tips', label: 'Tips', hint: 'Something that worked' }
]
export const CATEGORY_KEYS = CATEGORIES.map(({ value }) => value)

export const AVATAR_KEYS = [
  'kalabaw', 'tarsier', 'jeepney', 'mangga', 'sampaguita', 'kubo', 'parol', 'halohalo',
  'pawikan', 'bangka', 'mayon', 'agila', 'buko', 'pandesal', 'butanding', 'araw'
]

export const REPORT_REASONS = [
  'Harassment or threats',
  'Scam or loan offer',
  'Reveals who someone is',
  'Collector posing as a member',
  'Spam',
  'Harmful or false advice'
]

export const LIMITS = {
  pseudonym: { min: 3, max: 20 },
  title: { min: 5, max: 120 },
  threadBody: 5000,
  replyBody: 2000,
  reason: 200,
  threadsPerDay: 10,
  repliesPerHour: 120,
  reportsPerDay: 30,
  reportsToHide: 3
}

/** Why the server closes a socket that must not reconnect. */
export const CLOSE_CODES = { signInEnded: 4401, suspended: 4403 }
