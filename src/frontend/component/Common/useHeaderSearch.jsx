import { t } from '@lingui/core/macro'
import { useCallback, useState } from 'react'
import { icons } from '../../theme/icons.js'
import { IconButton } from './Button.jsx'
import { SearchField } from './Fields/TextField.jsx'

/** A search that takes no room until it is asked for: put `button` in the header and `field` above the list. */
export function useHeaderSearch (label) {
  const [typed, setTyped] = useState(null)
  const clear = useCallback(() => setTyped(null), [])
  if (typed === null) {
    return {
      text: '',
      clear,
      field: null,
      button: <IconButton icon={icons.search} label={label} onPress={() => setTyped('')} />
    }
  }
  return {
    text: typed,
    clear,
    field: <SearchField autoFocus label={label} value={typed} onChange={setTyped} />,
    button: <IconButton icon={icons.close} label={t`Close the search`} onPress={clear} />
  }
}
