import { useEffect, useState } from 'react'
import { leastSumForADate } from '../../../shared/roadmap/whatIf.js'

/** The least monthly sum that gives `roadmap` a date, once it is found. Taps and typing go on during the search. */
export function useLeastSum (debts, roadmap) {
  const [found, setFound] = useState()

  useEffect(() => {
    let timer
    const pause = () => new Promise(resolve => { timer = setTimeout(resolve) })
    leastSumForADate(debts, roadmap, pause).then(least => setFound({ roadmap, least }))
    // A pause that never ends drops the search.
    return () => clearTimeout(timer)
  }, [debts, roadmap])

  return found?.roadmap === roadmap ? found.least : undefined
}
