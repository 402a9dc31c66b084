import { useState } from 'react'
import { countBlanks } from '../../../shared/letters/facts.js'
import { draftSchema } from '../../../shared/letters/records.js'
import { countOf } from '../../../shared/text.js'
import { useDraft, useDraftActions } from '../../hooks/useDrafts.js'
import { useFound } from '../../hooks/useFound.js'
import { icons } from '../../theme/icons.js'
import { Button, ConfirmDialog, DeadEnd, FormFields, FormProblems, IconButton, LeaveGuard, Screen, goBackSaying, showUndoBar, useForm } from '../Common/index.js'
import { ExportButtons } from './ExportButtons.jsx'

function describeBlanks ({ body = '' }) {
  const blanks = countBlanks(body)
  return blanks > 0 ? `Letter: fill in ${countOf(blanks, 'blank')} in [square brackets]` : 'Letter'
}

// A phone's text box grows with its text. `fieldSizing` asks the same of a browser, so that only the page scrolls.
const WHOLE_LETTER = { minHeight: 400, fieldSizing: 'content' }

const FIELDS = [
  { name: 'title', kind: 'text', label: 'Title, for your list only' },
  { name: 'body', kind: 'longText', label: describeBlanks, 'aria-label': 'Letter', inputStyle: WHOLE_LETTER }
]

function Editor ({ draft: { id, templateKey, debtId, title, body } }) {
  const { saveDraft, deleteDraft } = useDraftActions()
  const [askingToDelete, setAskingToDelete] = useState(false)
  const form = useForm({
    fields: FIELDS,
    initial: { templateKey, debtId, title, body },
    schema: draftSchema,
    onSave (data) {
      saveDraft(id, data)
      showUndoBar('Draft saved.')
    }
  })

  function remove () {
    form.release()
    goBackSaying('Draft deleted.', deleteDraft(id).undo)
  }

  // Undo brings back only what was saved.
  const onDelete = form.edited ? () => setAskingToDelete(true) : remove

  const footer = (
    <>
      <FormProblems form={form} />
      <ExportButtons draft={{ id, templateKey, body: form.values.body ?? '' }}>
        <Button grow onPress={form.submit}>Save</Button>
      </ExportButtons>
    </>
  )
  return (
    <Screen title='Edit letter' actions={<IconButton icon={icons.delete} label='Delete draft' onPress={onDelete} />} footer={footer}>
      <FormFields form={form} />
      <LeaveGuard form={form} />
      {askingToDelete && (
        <ConfirmDialog danger title='Delete this draft?' message='What you typed since saving will be lost.' confirmLabel='Delete' onConfirm={remove} onClose={() => setAskingToDelete(false)} />
      )}
    </Screen>
  )
}

export default function DocumentEditor ({ route }) {
  const stored = useDraft(route.params.draftId)
  const draft = useFound(() => stored)
  if (draft) return <Editor draft={draft} />
  return <DeadEnd screenTitle='Edit letter' title='This draft is not here.' message='It may have been deleted.' />
}
