import { memo, useState } from 'react'
import { icons } from '../../theme/icons.js'
import { Button, IconButton } from '../Common/Button.jsx'
import { IconDialog } from '../Common/Dialogs/IconDialog.jsx'
import { Txt } from '../Common/Txt.jsx'
import { TUTORIALS } from './tutorials.js'

function Tutorial ({ steps, onClose }) {
  const [index, setIndex] = useState(0)
  const isLast = index === steps.length - 1
  const actions = (
    <>
      <Button grow kind='secondary' onPress={index === 0 ? onClose : () => setIndex(index - 1)}>{index === 0 ? 'Close' : 'Previous'}</Button>
      <Button grow onPress={isLast ? onClose : () => setIndex(index + 1)}>{isLast ? 'Got it' : 'Next'}</Button>
    </>
  )
  return (
    <IconDialog {...steps[index]} actions={actions} onClose={onClose}>
      <Txt variant='caption' tone='muted' centered>Step {index + 1} of {steps.length}</Txt>
    </IconDialog>
  )
}

export const TutorialButton = memo(function TutorialButton ({ tab }) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton icon={icons.info} label='How this works' onPress={() => setOpen(true)} />
      {open && <Tutorial steps={TUTORIALS[tab]} onClose={() => setOpen(false)} />}
    </>
  )
})
