import { t } from '@lingui/core/macro'
import { mdiHelpCircleOutline } from '@mdi/js'
import { useState } from 'react'
import { say } from '../../../shared/words.js'
import { Button, IconButton } from './Button.jsx'
import { IconDialog } from './Dialogs/IconDialog.jsx'
import { Column } from './Layout.jsx'
import { TERMS } from './terms.js'
import { Txt } from './Txt.jsx'

/** A button that gives the meaning of one of TERMS. It stands beside the word, and `also` names others near it. */
export function Term ({ name, also = [], style }) {
  const [open, setOpen] = useState(false)
  const word = say(TERMS[name].word)
  const close = () => setOpen(false)
  return (
    <>
      <IconButton
        icon={mdiHelpCircleOutline}
        tone='muted'
        label={t`What "${word}" means`}
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && (
        <IconDialog
          icon={mdiHelpCircleOutline}
          title={word}
          message={TERMS[name].meaning}
          actions={<Button grow onPress={close}>{t`Got it`}</Button>}
          onClose={close}
        >
          {also.map(other => (
            <Column key={other} gap='none'>
              <Txt variant='heading' tone='primary' centered>{TERMS[other].word}</Txt>
              <Txt centered>{TERMS[other].meaning}</Txt>
            </Column>
          ))}
        </IconDialog>
      )}
    </>
  )
}
