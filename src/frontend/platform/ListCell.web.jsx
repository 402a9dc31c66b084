import { useEffect, useRef } from 'react'

// As in a View, so that a row which is a button fills the width.
const CELL = { display: 'flex', flexDirection: 'column' }

/**
 * react-native-web reports a row's layout when it is resized, but not when another row moves it.
 * The list then loses its place and draws every row, so this cell reports both.
 */
export function ListCell ({ index, onLayout, onFocusCapture, children }) {
  const ref = useRef(null)
  useEffect(() => {
    const cell = ref.current
    const observer = new ResizeObserver(() => {
      // A row that has just left the page, or lies under the lock, measures nothing. The list would remember that as its place.
      if (cell.offsetHeight === 0) return
      onLayout?.({ nativeEvent: { layout: { x: 0, y: cell.offsetTop, width: cell.offsetWidth, height: cell.offsetHeight } } })
    })
    observer.observe(cell)
    observer.observe(cell.parentElement)
    return () => observer.disconnect()
  }, [index, onLayout])
  return <div ref={ref} style={CELL} onFocusCapture={onFocusCapture}>{children}</div>
}
