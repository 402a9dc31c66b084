import { oneOf, recordId, shape, text } from '../records/fields.js'

export const TEMPLATE_KEYS = [
  'payment_proposal', 'dispute', 'complaint', 'request', 'report', 'affidavit_style', 'other_letter'
]

export const draftSchema = shape({
  templateKey: oneOf(TEMPLATE_KEYS).required(),
  // Not a parent: a draft outlives its debt, with the amounts already filled in.
  debtId: recordId(),
  title: text(120).required(),
  body: text(20_000).defined()
})

export const letterCollections = { drafts: { schema: draftSchema, keepsBoth: 'body' } }
