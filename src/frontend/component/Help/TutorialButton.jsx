import { t } from '@lingui/core/macro'
import { memo, useState } from 'react'
import { icons } from '../../theme/icons.js'
import { Button, IconButton } from '../Common/Button.jsx'
import { IconDialog } from '../Common/Dialogs/IconDialog.jsx'
import { Txt } from '../Common/Txt.jsx'
import { TUTORIALS } from './tutorials.js'

function Tutorial ({ steps, onClose }) {
  const [index, setIndex] = useState(0)
  const step = index + 1
  const count = steps.length
  const isLast = step === count
  const actions = (
    <>
      <Button grow kind='secondary' onPress={index === 0 ? onClose : () => setIndex(index - 1)}>
        {index === 0 ? t`Close` : t`Previous`}
      </Button>
      <Button grow onPress={isLast ? onClose : () => setIndex(index + 1)}>{isLast ? t`Got it` : t`Next`}</Button>
    </>
  )
  return (
    <IconDialog {...steps[index]} actions={actions} onClose={onClose}>
      <Txt variant='caption' tone='muted' centered>{t`Step ${step} of ${count}`}</Txt>
    </IconDialog>
  )
}

export const TutorialButton = memo(function TutorialButton ({ tab }) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton icon={icons.info} label={t`How this works`} onPress={() => setOpen(true)} />
      {open && <Tutorial steps={TUTORIALS[tab]} onClose={() => setOpen(false)} />}
    </>
  )
})
