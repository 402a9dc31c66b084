import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { Button } from '../Common/index.js'

/** Draws `items` a page at a time, with a button for the next. `children` draws one item. */
export function Paged ({ items, pageSize = 8, children }) {
  const [count, setCount] = useState(pageSize)
  // A button that hid one item would take the room of that item.
  const hidden = items.length - count > 1 ? items.length - count : 0
  return (
    <>
      {items.slice(0, items.length - hidden).map(children)}
      {hidden > 0 && <Button kind='quiet' onPress={() => setCount(count + pageSize)}>{t`Show more (${hidden})`}</Button>}
    </>
  )
}
