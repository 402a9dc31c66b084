import { mdiPlayCircleOutline } from '@mdi/js'
import { useEffect, useRef, useState } from 'react'
import { SponsorClip } from '../../platform/SponsorClip'
import { radius } from '../../theme/sizes.js'
import { Button, IconDialog } from '../Common/index.js'

const CLIP_STYLE = { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.small }
const WHILE_WATCHING = { title: 'From our sponsor', message: 'Your unlock comes when the video ends.' }

const questionFor = feature => ({
  title: 'Watch a short video?',
  message: `One sponsor video unlocks ${feature === 'pdf' ? 'one PDF' : 'this template once'}. Copying and complaints are always free.`
})

function SponsorVideo ({ offer }) {
  const sponsor = useRef(null)
  useEffect(() => { offer.watch(sponsor.current) }, [offer])
  return <SponsorClip ref={sponsor} style={CLIP_STYLE} />
}

/** A `useUnlock` offer: the question, then the video. It is one dialog, since iOS may not open one while another is closing. */
export function SponsorOffer ({ offer }) {
  const [watching, setWatching] = useState(false)
  const actions = (
    <>
      <Button grow kind='secondary' onPress={offer.decline}>{watching ? 'Stop watching' : 'Not now'}</Button>
      {!watching && <Button grow onPress={() => setWatching(true)}>Watch</Button>}
    </>
  )
  return (
    <IconDialog icon={mdiPlayCircleOutline} {...(watching ? WHILE_WATCHING : questionFor(offer.feature))} actions={actions} onClose={offer.decline}>
      {watching && <SponsorVideo offer={offer} />}
    </IconDialog>
  )
}
