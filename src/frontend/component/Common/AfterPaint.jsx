import { startTransition, useEffect, useState } from 'react'

/** Holds back what lies below the fold until the top of the screen has been drawn. */
export function AfterPaint ({ placeholder = null, children }) {
  const [painted, setPainted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)))
    return () => cancelAnimationFrame(frame)
  }, [])
  return painted ? children : placeholder
}
