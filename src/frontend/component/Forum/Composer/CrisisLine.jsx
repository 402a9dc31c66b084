// These parts are drawn in place, never in a dialog: the composer may be a sheet, and iOS shows no modal over another.
import { t } from '@lingui/core/macro'
import { mdiHandHeartOutline } from '@mdi/js'
import { useDeferredValue, useMemo, useState } from 'react'
import { LIMITS } from '../../../../shared/forum/constants.js'
import { soundsDistressed } from '../../../../shared/forum/distress.js'
import { CRISIS_LINE } from '../../../../shared/philippines.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Button, Column, Icon, Touch, Txt } from '../../Common/index.js'
import { OfficeList } from '../../Help/OfficeList.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  box: { gap: space.sm, padding: space.sm, borderRadius: radius.card, backgroundColor: colors.inSurface },
  line: { flexDirection: 'row', alignItems: 'center' }
}))

/**
 * Points a writer who sounds in distress to the crisis line. It is worked out on the phone and tells nobody.
 * It is small so that it can sit by the Post button, where the keyboard never hides it.
 */
export function CrisisNote ({ text, onOpen }) {
  const styles = useStyles()
  const typed = useDeferredValue(text)
  const isShown = useMemo(() => soundsDistressed(typed.slice(0, LIMITS.title.max + LIMITS.threadBody)), [typed])
  const number = CRISIS_LINE.contacts[0].label
  return isShown && (
    <Touch aria-live='polite' onPress={onOpen} style={[styles.box, styles.line]}>
      <Icon icon={mdiHandHeartOutline} tone='in' />
      <Txt variant='small' grow maxFontSizeMultiplier={1.4}>
        {t`If it feels like too much, someone will listen at any hour: ${number}`}
      </Txt>
      <Icon icon={icons.next} size={20} tone='in' />
    </Touch>
  )
}

export function CrisisContacts ({ isPosted, onClose }) {
  const styles = useStyles()
  return (
    <Column aria-live='polite' style={styles.box}>
      <Txt variant='heading' tone='primary' centered>{t`You matter more than any debt`}</Txt>
      <OfficeList offices={[CRISIS_LINE]} />
      <Txt variant='small' centered>{isPosted ? t`Only you see this.` : t`Only you see this, and you can still post.`}</Txt>
      <Button onPress={onClose}>{t`Back to my post`}</Button>
    </Column>
  )
}

/** Keeps the crisis line under my own post, since the wait for an answer may be the hardest part. */
export function CrisisAfterPosting ({ text }) {
  const [showsContacts, setShowsContacts] = useState(false)
  return showsContacts
    ? <CrisisContacts isPosted onClose={() => setShowsContacts(false)} />
    : <CrisisNote text={text} onOpen={() => setShowsContacts(true)} />
}
