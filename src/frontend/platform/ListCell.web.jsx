import { useEffect, useRef } from 'react'

/**
 * react-native-web reports a row's layout when it is resized, but not when another row moves it.
 * The list then loses its place and draws every row, so this cell reports both.
 */
export function ListCell ({ index, onLayout, onFocusCapture, children }) {
  const ref = useRef(null)
  useEffect(() => {
    const cell = ref.current
    const observer = new ResizeObserver(() =>
      onLayout?.({ nativeEvent: { layout: { x: 0, y: cell.offsetTop, width: cell.offsetWidth, height: cell.offsetHeight } } }))
    observer.observe(cell)
    observer.observe(cell.parentElement)
    return () => observer.disconnect()
  }, [index, onLayout])
  return <div ref={ref} onFocusCapture={onFocusCapture}>{children}</div>
}
