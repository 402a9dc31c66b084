import { t } from '@lingui/core/macro'
import { useImperativeHandle, useRef } from 'react'
import clip from '../../../assets/sponsor.mp4'

export function SponsorClip ({ ref, style }) {
  const video = useRef(null)

  useImperativeHandle(ref, () => {
    const outcomeOf = (start, event) => new Promise(resolve => {
      // The borrower stopped watching while it loaded.
      if (!video.current) return resolve('failed')
      video.current.addEventListener(event, () => resolve('completed'), { once: true })
      video.current.addEventListener('error', () => resolve('failed'), { once: true })
      start().catch(() => resolve('failed'))
    })
    return {
      load: () => outcomeOf(async () => { video.current.src = clip }, 'canplaythrough'),
      show: () => outcomeOf(() => video.current.play(), 'ended')
    }
  }, [])

  return <video ref={video} muted playsInline preload='auto' aria-label={t`Sponsor video`} style={style} />
}
