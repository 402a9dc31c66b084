import { lenderEntrySchema } from '../../shared/lenders/entry.js'
import { addLender, editLender, readLender, removeLender } from '../services/lenders/entries.js'
import { searchLenders } from '../services/lenders/search.js'
import { readBody, readId, readQuery } from './forumInput.js'

export async function showLenders (req, res) {
  res.json(await searchLenders(req.app.locals.db, readQuery(req)))
}

export async function showLender (req, res) {
  res.json(await readLender(req.app.locals.db, readId(req)))
}

export async function postLender (req, res) {
  res.json(await addLender(req.app.locals.db, req.user, readBody(lenderEntrySchema, req)))
}

export async function changeLender (req, res) {
  res.json(await editLender(req.app.locals.db, req.user, readId(req), readBody(lenderEntrySchema, req)))
}

export async function deleteLender (req, res) {
  await removeLender(req.app.locals.db, req.user, readId(req))
  res.status(204).end()
}
