import { CATEGORY_KEYS } from '../../shared/forum/constants.js'
import { threadEditSchema, threadSchema } from '../../shared/forum/schemas.js'
import { recordId, shape, wholeNumber } from '../../shared/records/fields.js'
import { markRead, saveThread, unsaveThread } from '../services/forum/follows.js'
import { searchThreads } from '../services/forum/search.js'
import { findSimilarThreads } from '../services/forum/similarThreads.js'
import { VIEWS, listThreads } from '../services/forum/threadLists.js'
import { readThread, viewThread } from '../services/forum/threadViews.js'
import { acceptAnswer, createThread, editThread } from '../services/forum/threads.js'
import { LARGEST_POSITION } from '../services/paging.js'
import { readBody, readChoice, readId, readNewPost, readNumber, readQuery } from './forumInput.js'

const readMarkSchema = shape({ number: wholeNumber(0, LARGEST_POSITION).required() })
const answerSchema = shape({ replyId: recordId().nullable().defined() })

export async function showThreads (req, res) {
  const { q, cursor, category, lenderEntryId, view = 'latest' } = readQuery(req)
  const filters = {
    cursor,
    lenderEntryId,
    category: readChoice(category, CATEGORY_KEYS, 'category'),
    view: readChoice(view, VIEWS, 'view')
  }
  const { db } = req.app.locals
  res.json(await (q?.trim() ? searchThreads(db, req.user, { q, ...filters }) : listThreads(db, req.user, filters)))
}

export async function showSimilarThreads (req, res) {
  res.json(await findSimilarThreads(req.app.locals.db, req.user, readQuery(req).title ?? ''))
}

export async function showThread (req, res) {
  res.json(await readThread(req.app.locals.db, req.user, readId(req)))
}

export async function showThreadView (req, res) {
  const { at } = readQuery(req)
  res.json(await viewThread(req.app.locals.db, req.user, readId(req), at && readNumber(at, 'at')))
}

export async function postThread (req, res) {
  res.json(await createThread(req.app.locals.db, req.user, readNewPost(threadSchema, req)))
}

export async function changeThread (req, res) {
  res.json(await editThread(req.app.locals.db, req.user, readId(req), readBody(threadEditSchema, req)))
}

export async function addToSaved (req, res) {
  await saveThread(req.app.locals.db, req.user, readId(req))
  res.status(204).end()
}

export async function removeFromSaved (req, res) {
  await unsaveThread(req.app.locals.db, req.user, readId(req))
  res.status(204).end()
}

export async function setReadMark (req, res) {
  await markRead(req.app.locals.db, req.user, readId(req), readBody(readMarkSchema, req).number)
  res.status(204).end()
}

export async function setAnswer (req, res) {
  await acceptAnswer(req.app.locals.db, req.user, readId(req), readBody(answerSchema, req).replyId)
  res.status(204).end()
}
