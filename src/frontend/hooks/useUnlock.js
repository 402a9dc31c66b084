import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { earnUnlock } from '../helpers/sponsor.js'
import { useApi } from './useApi.js'

/**
 * `withUnlock(feature, work)` runs `work` on an unspent unlock, and spends it only if the work succeeds.
 * While a video has to be watched first, `offer` is `{ feature, watch(sponsor), decline() }`.
 */
export function useUnlock () {
  const api = useApi()
  const [offer, setOffer] = useState(null)
  // An unlock earned just as the signal dropped is not watched for twice.
  const earned = useRef(new Set())

  const offerVideo = feature => new Promise(resolve => {
    setOffer({ feature, watch: sponsor => earnUnlock(sponsor).then(resolve), decline: () => resolve(false) })
  })

  async function obtain (feature) {
    const { items } = await api.get('/unlocks')
    const unspent = items.find(unlock => unlock.feature === feature)
    if (unspent) return unspent
    if (!earned.current.has(feature) && !await offerVideo(feature).finally(() => setOffer(null))) return null
    earned.current.add(feature)
    return api.post('/unlocks', { feature })
  }

  const { mutateAsync, isPending } = useMutation({
    async mutationFn ({ feature, work }) {
      const unlock = await obtain(feature)
      if (!unlock) return
      earned.current.delete(feature)
      await work()
      // If this is lost, the borrower keeps the unlock, which harms nobody.
      api.post(`/unlocks/${unlock.id}/use`).catch(() => {})
    }
  })

  return { offer, busy: isPending, withUnlock: (feature, work) => mutateAsync({ feature, work }) }
}
