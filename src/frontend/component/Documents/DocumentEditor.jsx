import { plural, t } from '@lingui/core/macro'
import { useRef, useState } from 'react'
import { countBlanks } from '../../../shared/letters/blanks.js'
import { draftSchema } from '../../../shared/letters/records.js'
import { findProblems } from '../../../shared/records/fields.js'
import { useDraft, useDraftActions, useDrafts } from '../../hooks/useDrafts.js'
import { icons } from '../../theme/icons.js'
import {
  Button, DeadEnd, IconButton, LeaveGuard, Notice, Screen, TextField, goBack, goBackSaying
} from '../Common/index.js'
import { BlanksSheet } from './BlanksSheet.jsx'
import { ExportButtons } from './ExportButtons.jsx'

// A phone's text box grows with its text. `fieldSizing` asks the same of a browser, so that only the page scrolls.
const WHOLE_LETTER = { minHeight: 400, fieldSizing: 'content' }

function Blanks ({ body }) {
  const [isAsking, setAsking] = useState(false)
  const count = countBlanks(body.value)
  return (
    <>
      {count > 0 && (
        <Button kind='secondary' icon={icons.edit} onPress={() => setAsking(true)}>
          {plural(count, { 1: 'Fill in # blank', other: 'Fill in # blanks' })}
        </Button>
      )}
      {isAsking && <BlanksSheet body={body.value} onChange={body.onChange} onClose={() => setAsking(false)} />}
    </>
  )
}

/**
 * A text field's props for one field of the stored draft. Each keystroke is stored, so there is nothing to lose and
 * another phone's change shows at once. Only text that cannot be stored is held here, with the reason.
 */
function useStoredText (draft, name) {
  const { changeDraft } = useDraftActions()
  const [refused, setRefused] = useState(null)

  function onChange (value) {
    const error = findProblems(draftSchema.pick([name]), { [name]: value })?.[name]
    if (error) return setRefused({ value, error, typedOver: refused?.typedOver ?? draft.body })
    changeDraft(draft.id, { [name]: value }, name === 'body' ? refused?.typedOver ?? draft.body : undefined)
    setRefused(null)
  }

  return { value: refused?.value ?? draft[name], error: refused?.error, onChange }
}

function OtherText ({ draftId, navigation }) {
  const other = useDrafts().find(({ copyOf }) => copyOf === draftId)
  if (!other) return null
  const open = () => navigation.push('DocumentEditor', { draftId: other.id })
  return (
    <Notice actions={<Button kind='quiet' onPress={open}>{t`Read the other text`}</Button>}>
      {t`This letter was changed on two phones. Both texts were kept.`}
    </Notice>
  )
}

function Editor ({ draft, navigation }) {
  const { deleteDraft } = useDraftActions()
  const title = useStoredText(draft, 'title')
  const body = useStoredText(draft, 'body')
  const settled = useRef(false)

  function remove () {
    settled.current = true
    goBackSaying(t`Draft deleted.`, deleteDraft(draft.id).undo)
  }

  const footer = (
    <>
      {body.error && <Notice tone='danger' title={t`Not saved`}>{body.error}</Notice>}
      <ExportButtons draft={{ ...draft, body: body.value }}>
        <Button grow onPress={goBack}>{t`Done`}</Button>
      </ExportButtons>
    </>
  )
  return (
    <Screen
      title={t`Edit letter`}
      actions={<IconButton icon={icons.delete} label={t`Delete draft`} onPress={remove} />}
      footer={footer}
    >
      <OtherText draftId={draft.id} navigation={navigation} />
      <TextField label={t`Title, for your list only`} hint={t`The letter is saved as you type.`} {...title} />
      <Blanks body={body} />
      <TextField multiline label={t`Letter`} inputStyle={WHOLE_LETTER} {...body} />
      <LeaveGuard form={{ edited: Boolean(body.error), settled }} />
    </Screen>
  )
}

export default function DocumentEditor ({ route, navigation }) {
  const draft = useDraft(route.params.draftId)
  if (draft) return <Editor draft={draft} navigation={navigation} />
  return <DeadEnd screenTitle={t`Edit letter`} title={t`This draft is not here.`} message={t`It may have been deleted.`} />
}
