// Every way in which the forum and its moderation turn a request down.
import { LIMITS } from '../../../shared/forum/constants.js'
import { Refusal } from '../../errors.js'

const refuse = (status, message) => new Refusal(status, message)

export const notAvailable = targetType => (targetType === 'thread' ? threadGone() : replyGone())
const threadGone = () => refuse(404, /* i18n */ {
  id: 'forum.threadGone',
  message: 'This thread is not available. It may have been deleted or hidden.'
})
const replyGone = () => refuse(404, /* i18n */ {
  id: 'forum.replyGone',
  message: 'This reply is not available. It may have been deleted or hidden.'
})
export const threadLocked = () => refuse(409, /* i18n */ { id: 'forum.threadLocked', message: 'This thread is locked.' })
export const idTaken = () => refuse(409, /* i18n */ { id: 'forum.idTaken', message: 'Another post has this id.' })
export const notTheAuthor = () => refuse(403, /* i18n */ {
  id: 'forum.notTheAuthor',
  message: 'Only its author can change this post.'
})
export const hiddenFromEditing = () => refuse(409, /* i18n */ {
  id: 'forum.hiddenFromEditing',
  message: 'This post is hidden, so it cannot be edited.'
})
export const quoteElsewhere = () => refuse(400, /* i18n */ {
  id: 'forum.quoteElsewhere',
  message: 'The quoted reply is not in this thread.'
})
export const lenderGone = () => refuse(400, /* i18n */ {
  id: 'forum.lenderGone',
  message: 'That lender entry no longer exists. Choose another, or none.'
})
export const ownHelped = () => refuse(403, /* i18n */ {
  id: 'forum.ownHelped',
  message: 'This is for other members’ posts.'
})
export const tooManyThreads = () => refuse(429, /* i18n */ {
  id: 'forum.tooManyThreads',
  message: 'You can post at most {most} threads per day. Try again tomorrow.',
  values: { most: LIMITS.threadsPerDay }
})
export const tooManyReplies = () => refuse(429, /* i18n */ {
  id: 'forum.tooManyReplies',
  message: 'You can post at most {most} replies an hour. Try again later.',
  values: { most: LIMITS.repliesPerHour }
})

export const noName = () => refuse(403, /* i18n */ { id: 'forum.noName', message: 'Choose a forum name first.' })
export const nameTaken = () => refuse(409, /* i18n */ {
  id: 'forum.nameTaken',
  message: 'That name, or one that looks like it, is taken.'
})
export const suspended = reason => refuse(403, /* i18n */ {
  id: 'forum.suspended',
  message: 'A moderator has suspended you from the forum. {reason}',
  values: { reason }
})
export const accountDeleted = () => refuse(409, /* i18n */ {
  id: 'forum.accountDeleted',
  message: 'This account has been deleted.'
})
export const ownBlock = () => refuse(400, /* i18n */ { id: 'forum.ownBlock', message: 'You cannot block yourself.' })

export const ownReport = () => refuse(400, /* i18n */ {
  id: 'forum.ownReport',
  message: 'You cannot report your own post. You can edit or delete it.'
})
export const reportedAndKept = () => refuse(409, /* i18n */ {
  id: 'forum.reportedAndKept',
  message: 'You reported this before. A moderator has reviewed it and kept it.'
})
export const tooManyReports = () => refuse(429, /* i18n */ {
  id: 'forum.tooManyReports',
  message: 'You can send at most {most} reports per day. Try again tomorrow.',
  values: { most: LIMITS.reportsPerDay }
})

export const notModerator = () => refuse(403, /* i18n */ {
  id: 'forum.notModerator',
  message: 'Only moderators can do this.'
})
export const alreadyReviewed = () => refuse(409, /* i18n */ { id: 'forum.alreadyReviewed', message: 'Already reviewed.' })
export const threadsOnly = () => refuse(400, /* i18n */ {
  id: 'forum.threadsOnly',
  message: 'Only a thread can be pinned or locked.'
})
export const alreadyDone = () => refuse(409, /* i18n */ {
  id: 'forum.alreadyDone',
  message: 'This was already done to this thread.'
})
export const tooManyPinned = () => refuse(409, /* i18n */ {
  id: 'forum.tooManyPinned',
  message: 'At most {most} threads can be pinned. Unpin one first.',
  values: { most: LIMITS.pinned }
})
export const hiddenFromPinning = () => refuse(409, /* i18n */ {
  id: 'forum.hiddenFromPinning',
  message: 'A hidden thread cannot be pinned.'
})
export const moderatorSuspension = () => refuse(409, /* i18n */ {
  id: 'forum.moderatorSuspension',
  message: 'A moderator cannot be suspended.'
})
export const alreadySuspended = () => refuse(409, /* i18n */ {
  id: 'forum.alreadySuspended',
  message: 'This member is already suspended.'
})
export const notSuspended = () => refuse(409, /* i18n */ {
  id: 'forum.notSuspended',
  message: 'This member is not suspended.'
})
export const noSuchAction = () => refuse(404, /* i18n */ {
  id: 'forum.noSuchAction',
  message: 'There is no such action to undo.'
})
export const alreadyUndone = () => refuse(409, /* i18n */ {
  id: 'forum.alreadyUndone',
  message: 'This was already undone, or a later action replaced it.'
})
