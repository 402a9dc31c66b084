import { useState } from 'react'

/** The first value that `find` gives, kept, so that a form stays as typed when its record changes or goes. */
export function useFound (find) {
  const [found, setFound] = useState(find)
  const arrived = found === undefined ? find() : undefined
  if (arrived !== undefined) setFound(arrived)
  return found
}
