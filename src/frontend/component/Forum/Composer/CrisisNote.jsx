import { mdiHandHeartOutline } from '@mdi/js'
import { useDeferredValue, useMemo } from 'react'
import { LIMITS } from '../../../../shared/forum/constants.js'
import { soundsDistressed } from '../../../../shared/forum/distress.js'
import { CRISIS_LINE } from '../../../../shared/philippines.js'
import { Notice } from '../../Common/index.js'
import { ContactLink } from '../../Help/OfficeList.jsx'

/** Offers the crisis line to a writer who sounds in distress. It is worked out on the phone, and tells nobody. */
export function CrisisNote ({ text }) {
  const typed = useDeferredValue(text)
  const isShown = useMemo(() => soundsDistressed(typed.slice(0, LIMITS.title.max + LIMITS.threadBody)), [typed])
  return isShown && (
    <Notice
      icon={mdiHandHeartOutline}
      title='You matter more than any debt.'
      actions={CRISIS_LINE.contacts.map(contact => <ContactLink key={contact.href} {...contact} />)}
    >
      If it feels like too much, the {CRISIS_LINE.name} will listen at any hour. Only you see this note, and you can still post.
    </Notice>
  )
}
