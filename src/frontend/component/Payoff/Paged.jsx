import { useState } from 'react'
import { Button } from '../Common/index.js'

/** Draws `items` a page at a time, with a button for the next. `children` draws one item. */
export function Paged ({ items, pageSize = 8, what, children }) {
  const [count, setCount] = useState(pageSize)
  const hidden = items.length - count
  return (
    <>
      {items.slice(0, count).map(children)}
      {hidden > 0 && <Button kind='quiet' onPress={() => setCount(count + pageSize)}>More {what} ({hidden})</Button>}
    </>
  )
}
