import { msg, t } from '@lingui/core/macro'
import { mdiPlayCircleOutline } from '@mdi/js'
import { useEffect, useRef, useState } from 'react'
import { SponsorClip } from '../../platform/SponsorClip'
import { radius } from '../../theme/sizes.js'
import { Button, IconDialog } from '../Common/index.js'

const CLIP_STYLE = { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.small }
const WHILE_WATCHING = { title: msg`From our sponsor`, message: msg`Your unlock comes when the video ends.` }

const questionFor = feature => ({
  title: t`Watch a short video?`,
  message: feature === 'pdf'
    ? t`One sponsor video unlocks one PDF. Copying and complaints are always free.`
    : t`One sponsor video unlocks this template once. Copying and complaints are always free.`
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
      <Button grow kind='secondary' onPress={offer.decline}>{watching ? t`Stop watching` : t`Not now`}</Button>
      {!watching && <Button grow onPress={() => setWatching(true)}>{t`Watch`}</Button>}
    </>
  )
  return (
    <IconDialog
      icon={mdiPlayCircleOutline}
      {...(watching ? WHILE_WATCHING : questionFor(offer.feature))}
      actions={actions}
      onClose={offer.decline}
    >
      {watching && <SponsorVideo offer={offer} />}
    </IconDialog>
  )
}
