import { useMemo } from 'react'
import { dayOf } from '../../shared/calendar.js'
import { fillTemplate } from '../../shared/letters/templates.js'
import { compareText } from '../../shared/text.js'
import { copyText } from '../platform/clipboard'
import { savePdf } from '../platform/letterPdf'
import { useRecord, useRecords, useStore } from './useRecords.js'
import { useSession } from './useSession.js'

/** Saved drafts, the latest first. */
export function useDrafts () {
  const drafts = useRecords('drafts')
  return useMemo(() => [...drafts].sort((left, right) => compareText(right.updatedAt, left.updatedAt)), [drafts])
}

export const useDraft = id => useRecord('drafts', id)

export function useDraftActions () {
  const store = useStore()
  const { user } = useSession()
  const saveDraft = (id, data) => store.commit([{ collection: 'drafts', id, data }])
  return {
    saveDraft,
    startDraft: (id, templateKey, context) => saveDraft(id, fillTemplate(templateKey, context)),
    deleteDraft: id => store.commit([{ collection: 'drafts', id, deleted: true }]),
    copyDraft: ({ body }) => copyText(body).catch(() => { throw new Error('Copying was not allowed. Select the text and copy it yourself.') }),
    // The file's name shows in the family's downloads, so it names no lender.
    saveDraftAsPdf: ({ id, body }) => savePdf({ userId: user.id, name: `letter-${dayOf(Date.now())}-${id.slice(0, 4)}.pdf`, body })
  }
}
