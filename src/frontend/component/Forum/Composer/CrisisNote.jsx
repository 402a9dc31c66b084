import { mdiHandHeartOutline } from '@mdi/js'
import { useDeferredValue, useMemo, useState } from 'react'
import { LIMITS } from '../../../../shared/forum/constants.js'
import { soundsDistressed } from '../../../../shared/forum/distress.js'
import { CRISIS_LINE } from '../../../../shared/philippines.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Button, Icon, IconDialog, Touch, Txt } from '../../Common/index.js'
import { OfficeList } from '../../Help/OfficeList.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, borderRadius: radius.card, backgroundColor: colors.inSurface }
}))

/**
 * Offers the crisis line to a writer who sounds in distress. It is worked out on the phone and tells nobody.
 * It is small so that it can sit by the Post button, where the keyboard never hides it.
 */
export function CrisisNote ({ text }) {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const typed = useDeferredValue(text)
  const isShown = useMemo(() => soundsDistressed(typed.slice(0, LIMITS.title.max + LIMITS.threadBody)), [typed])
  const close = () => setIsOpen(false)
  return isShown && (
    <>
      <Touch aria-live='polite' onPress={() => setIsOpen(true)} style={styles.note}>
        <Icon icon={mdiHandHeartOutline} tone='in' />
        <Txt variant='small' grow maxFontSizeMultiplier={1.4}>If it feels like too much, someone will listen at any hour: {CRISIS_LINE.contacts[0].label}</Txt>
        <Icon icon={icons.next} size={20} tone='in' />
      </Touch>
      {isOpen && (
        <IconDialog
          icon={mdiHandHeartOutline}
          title='You matter more than any debt'
          message='Only you see this, and you can still post.'
          actions={<Button grow onPress={close}>Back to my post</Button>}
          onClose={close}
        >
          <OfficeList offices={[CRISIS_LINE]} />
        </IconDialog>
      )}
    </>
  )
}
