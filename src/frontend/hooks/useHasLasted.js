import { useEffect, useState } from 'react'

/** Whether `condition` has held for `ms` without a break. */
export function useHasLasted (condition, ms) {
  const [lasted, setLasted] = useState(false)
  useEffect(() => {
    if (!condition) return
    const timer = setTimeout(setLasted, ms, true)
    return () => {
      clearTimeout(timer)
      setLasted(false)
    }
  }, [condition, ms])
  return lasted
}
