import { startTransition, useEffect, useState } from 'react'

/** `value`, but only once the screen has been drawn since it changed. React's useDeferredValue can still run before that frame. */
export function useAfterPaint (value, initial) {
  const [painted, setPainted] = useState(initial)
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)))
    return () => cancelAnimationFrame(frame)
  }, [value])
  return painted
}
