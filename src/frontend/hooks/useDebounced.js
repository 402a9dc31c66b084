import { useEffect, useState } from 'react'

/** `value`, once it has stopped changing for a moment. */
export function useDebounced (value, delay = 300) {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(setSettled, delay, value)
    return () => clearTimeout(timer)
  }, [value, delay])
  return settled
}
