import { mdiPlayCircleOutline } from '@mdi/js'
import { useEffect, useRef, useState } from 'react'
import { SponsorClip } from '../../platform/SponsorClip'
import { radius } from '../../theme/sizes.js'
import { Button, ConfirmDialog, IconDialog } from '../Common/index.js'

const CLIP_STYLE = { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.small }

function SponsorVideo ({ offer }) {
  const sponsor = useRef(null)
  useEffect(() => { offer.watch(sponsor.current) }, [offer])
  return (
    <IconDialog
      icon={mdiPlayCircleOutline}
      title='From our sponsor'
      message='Your unlock comes when the video ends.'
      actions={<Button grow kind='secondary' onPress={offer.decline}>Stop watching</Button>}
      onClose={offer.decline}
    >
      <SponsorClip ref={sponsor} style={CLIP_STYLE} />
    </IconDialog>
  )
}

/** The dialogs of a `useUnlock` offer: the question, then the video. */
export function SponsorOffer ({ offer }) {
  const [watching, setWatching] = useState(false)
  if (watching) return <SponsorVideo offer={offer} />
  return (
    <ConfirmDialog
      icon={mdiPlayCircleOutline}
      title='Watch a short video?'
      message={`One sponsor video unlocks ${offer.feature === 'pdf' ? 'one PDF' : 'this template once'}. Copying and complaints are always free.`}
      cancelLabel='Not now'
      confirmLabel='Watch'
      onConfirm={() => setWatching(true)}
      onClose={offer.decline}
    />
  )
}
