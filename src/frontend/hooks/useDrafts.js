import { t } from '@lingui/core/macro'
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

export const copyWords = text => copyText(text).catch(() => {
  throw new Error(t`Copying was not allowed. Select the text and copy it yourself.`)
})

export function useDraftActions () {
  const store = useStore()
  const { user } = useSession()
  return {
    startDraft: (id, templateKey, context) => store.commit([{ collection: 'drafts', id, data: fillTemplate(templateKey, context) }]),
    /** `typedOver` is the text that the editor showed, so that one which came from another phone meanwhile is kept. */
    changeDraft: (id, data, typedOver) => store.commit([{ collection: 'drafts', id, data, typedOver }]),
    deleteDraft: id => store.commit([{ collection: 'drafts', id, deleted: true }]),
    copyDraft: ({ body }) => copyWords(body),
    // The file's name shows in the family's downloads, so it names no lender.
    saveDraftAsPdf: ({ id, body }) => savePdf({ userId: user.id, name: `letter-${dayOf(Date.now())}-${id.slice(0, 4)}.pdf`, body })
  }
}
