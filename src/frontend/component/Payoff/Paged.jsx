import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { Button } from '../Common/index.js'

/** Draws `items` a page at a time, with a button for the next. `children` draws one item. */
export function Paged ({ items, pageSize = 8, children }) {
  const [count, setCount] = useState(pageSize)
  const hidden = items.length - count
  return (
    <>
      {items.slice(0, count).map(children)}
      {hidden > 0 && <Button kind='quiet' onPress={() => setCount(count + pageSize)}>{t`Show more (${hidden})`}</Button>}
    </>
  )
}
