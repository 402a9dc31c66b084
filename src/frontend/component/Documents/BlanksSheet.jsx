import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { blanksIn, fillBlanks } from '../../../shared/letters/blanks.js'
import { FormFields, SaveBar, Sheet, Txt, useForm } from '../Common/index.js'
import { inWriting, questionsFor } from './questions.js'

/** Asks for the blanks in a letter's `body`. Closing it puts the answers in too, so that none is lost. */
export function BlanksSheet ({ body, onChange, onClose }) {
  const [fields] = useState(() => questionsFor(blanksIn(body)))

  function fillIn (values) {
    const filled = fillBlanks(body, inWriting(values))
    if (filled !== body) onChange(filled)
    onClose()
  }

  const form = useForm({ fields, onSave: fillIn })
  const footer = <SaveBar form={form} label={t`Put in the letter`} />
  return (
    <Sheet title={t`Fill in the blanks`} onClose={() => fillIn(form.values)} footer={footer}>
      <Txt variant='small' tone='muted'>{t`Answer what you can. What you leave empty stays as a blank in the letter.`}</Txt>
      <FormFields form={form} />
    </Sheet>
  )
}
