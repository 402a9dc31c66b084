import { useCallback, useState } from 'react'

/**
 * What a screen shows, as `[choice, choose]`: its route's `params` until something else is chosen, and again
 * whenever it is opened with new ones. Choosing through the route would redraw every navigator.
 */
export function useLinkedChoice (params) {
  const [chosen, setChosen] = useState(null)
  const choose = useCallback(choice => setChosen({ params, choice }), [params])
  return [(chosen && chosen.params === params ? chosen.choice : params) ?? {}, choose]
}
