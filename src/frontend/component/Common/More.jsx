import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { icons } from '../../theme/icons.js'
import { Button } from './Button.jsx'

/** Folds its children away until they are asked for, or until they are `needed`, as when one holds an error. */
export function More ({ label = t`More`, needed, children }) {
  const [open, setOpen] = useState(false)
  if (needed && !open) setOpen(true)
  return (
    <>
      <Button kind='quiet' icon={open ? icons.fold : icons.unfold} aria-expanded={open} onPress={() => setOpen(!open)}>
        {label}
      </Button>
      {open && children}
    </>
  )
}
