// The allow-list. Every post leaves the server through these functions, which name each field that it may carry.

export const EXCERPT_LENGTH = 160

const DELETED_USER = { pseudonym: 'deleted user', avatarKey: null }

export const describeAuthor = (pseudonym, avatarKey) => (pseudonym ? { pseudonym, avatarKey } : DELETED_USER)

export const describeStanding = row => (row.pseudonym ? row.standing : null)

export const targetOf = post => ({ targetType: post.number === 0 ? 'thread' : 'reply', targetId: post.id })

export function excerptOf (text) {
  const line = text.replace(/\s{2,}|\n/g, ' ')
  return text.length > EXCERPT_LENGTH ? `${line.slice(0, EXCERPT_LENGTH).toWellFormed().trimEnd()}…` : line
}

export const describeHelped = row => ({ helpedCount: row.helped_count, helpedMe: row.helped_me })

const describePost = row => ({
  id: row.id,
  author: describeAuthor(row.pseudonym, row.avatar_key),
  authorStanding: describeStanding(row),
  isMine: row.is_mine,
  body: row.body,
  createdAt: row.created_at,
  editedAt: row.edited_at,
  hidden: row.status !== 'visible',
  status: row.status,
  hiddenReason: row.hidden_reason,
  heldFor: row.status === 'under_review' ? row.flagged_for : null,
  ...describeHelped(row)
})

function describeQuote ({ id, number, shown }) {
  if (!shown) return { id, number, author: null, excerpt: null }
  return { id, number, author: describeAuthor(shown.pseudonym, shown.avatar_key), excerpt: excerptOf(shown.body) }
}

export const describeReply = row => Object.assign(describePost(row), {
  threadId: row.thread_id,
  number: row.number,
  isAsker: row.is_asker,
  isAccepted: row.is_accepted,
  helpCard: row.help_card,
  quote: row.quote && describeQuote(row.quote)
})

export const describeSummaryWith = (row, marks) => ({
  id: row.id,
  author: describeAuthor(row.pseudonym, row.avatar_key),
  authorStanding: describeStanding(row),
  isMine: marks.is_mine,
  category: row.category,
  title: row.title,
  excerpt: excerptOf(row.opening),
  createdAt: row.created_at,
  lastActivityAt: row.last_activity_at,
  replyCount: row.reply_count,
  pinned: row.pinned,
  locked: row.locked,
  solved: row.solved,
  saved: marks.saved,
  unreadCount: marks.unread_count,
  hidden: row.status !== 'visible',
  status: row.status,
  lenderEntryId: row.lender_name && row.lender_id,
  lenderName: row.lender_name
})

export const describeSummary = row => describeSummaryWith(row, row)

export const describeThread = (row, acceptedReply) => Object.assign(describeSummary(row), describePost(row), {
  acceptedReply,
  firstUnreadNumber: row.first_unread,
  lastNumber: row.last_shown ?? 0
})
