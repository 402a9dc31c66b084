import { t } from '@lingui/core/macro'
import { VideoView, useVideoPlayer } from 'expo-video'
import { useImperativeHandle } from 'react'
import clip from '../../../assets/sponsor.mp4'

/**
 * The stand-in for a sponsor network: it plays a clip of our own. Its `ref` has the sponsor interface,
 * `load()` and `show()`, each of which resolves to 'completed' or 'failed'.
 */
export function SponsorClip ({ ref, style }) {
  const player = useVideoPlayer(null)

  useImperativeHandle(ref, () => {
    function outcomeOf (start, event, succeeded) {
      const listeners = []
      return new Promise(resolve => {
        listeners.push(
          player.addListener(event, detail => succeeded(detail) && resolve('completed')),
          player.addListener('statusChange', ({ status }) => status === 'error' && resolve('failed'))
        )
        start().catch(() => resolve('failed'))
      }).finally(() => listeners.forEach(listener => listener.remove()))
    }
    return {
      load: () => outcomeOf(() => player.replaceAsync(clip), 'statusChange', ({ status }) => status === 'readyToPlay'),
      show: () => outcomeOf(async () => player.play(), 'playToEnd', () => true)
    }
  }, [player])

  return (
    <VideoView
      player={player}
      nativeControls={false}
      surfaceType='textureView'
      accessibilityLabel={t`Sponsor video`}
      style={style}
    />
  )
}
