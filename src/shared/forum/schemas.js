// What a member may send. The forms and the server both check with `findProblems(schema, data)`.
import * as yup from 'yup'
import { flag, oneOf, shape, text } from '../records/fields.js'
import { AVATAR_KEYS, CATEGORY_KEYS, LIMITS } from './constants.js'
import { CONTACT_MESSAGE, hasContactDetails } from './contactDetails.js'
import { isBlank } from './plainText.js'
import { findPseudonymProblem } from './pseudonyms.js'

const SHORT_TITLE = /* i18n */ {
  id: 'forum.shortTitle', message: 'Write a title of at least {shortest} characters.', values: { shortest: LIMITS.title.min }
}
const NO_REPLY = /* i18n */ { id: 'forum.noReply', message: 'Write your reply first.' }
const NO_CATEGORY = /* i18n */ { id: 'forum.noCategory', message: 'Choose a category.' }
const NO_REASON = /* i18n */ { id: 'forum.noReason', message: 'Choose a reason.' }

/** A string that gets at most one message: the first thing that `findProblem` has against it. */
const checkedBy = findProblem => yup.string().test('forum', (value, { createError }) => {
  const problem = typeof value === 'string' && findProblem(value)
  return problem ? createError({ message: problem }) : true
})

const publicText = ({ min = 1, max: longest, whenShort }) => checkedBy(value => {
  if (value.length > longest) {
    return /* i18n */ { id: 'field.tooLong', message: 'Use at most {longest} characters.', values: { longest } }
  }
  if (hasContactDetails(value)) return CONTACT_MESSAGE
  if (min > 0 && (isBlank(value) || value.trim().length < min)) return whenShort
  return null
})

const id = () => text(200, 1)
const title = publicText({ ...LIMITS.title, whenShort: SHORT_TITLE })
const threadBody = publicText({ min: 0, max: LIMITS.threadBody })
const replyBody = publicText({ max: LIMITS.replyBody, whenShort: NO_REPLY })

export const forumProfileSchema = shape({
  pseudonym: checkedBy(findPseudonymProblem).defined(),
  avatarKey: oneOf(AVATAR_KEYS)
})

export const threadSchema = shape({
  id: id(),
  category: oneOf(CATEGORY_KEYS).required(NO_CATEGORY),
  title: title.defined(),
  body: threadBody.defined(),
  lenderEntryId: id().nullable()
})

export const threadEditSchema = threadSchema.omit(['id']).partial()

export const replySchema = shape({
  id: id(),
  threadId: id().required(),
  body: replyBody.defined(),
  quoteId: id().nullable(),
  helpCard: flag()
})

export const replyEditSchema = replySchema.pick(['body', 'helpCard'])

/** Names a post, and through it a member. */
export const targetSchema = shape({
  targetType: oneOf(['thread', 'reply']).required(),
  targetId: id().required()
})

export const reportSchema = targetSchema.shape({
  reason: text(LIMITS.reason).defined().test('said', NO_REASON, value => typeof value !== 'string' || !isBlank(value))
})
