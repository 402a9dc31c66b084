import { t } from '@lingui/core/macro'
import { mdiHelpCircleOutline } from '@mdi/js'
import { useState } from 'react'
import { say } from '../../../shared/words.js'
import { Button, IconButton } from './Button.jsx'
import { IconDialog } from './Dialogs/IconDialog.jsx'
import { TERMS } from './terms.js'

/** A button that gives the meaning of one of TERMS. It stands beside the word. */
export function Term ({ name, style }) {
  const [open, setOpen] = useState(false)
  const word = say(TERMS[name].word)
  const close = () => setOpen(false)
  return (
    <>
      <IconButton icon={mdiHelpCircleOutline} tone='muted' label={t`What "${word}" means`} onPress={() => setOpen(true)} style={style} />
      {open && (
        <IconDialog
          icon={mdiHelpCircleOutline}
          title={word}
          message={TERMS[name].meaning}
          actions={<Button grow onPress={close}>{t`Got it`}</Button>}
          onClose={close}
        />
      )}
    </>
  )
}
