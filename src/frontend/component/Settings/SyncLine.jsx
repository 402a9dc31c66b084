import { mdiCloudUploadOutline } from '@mdi/js'
import { useRoute } from '@react-navigation/native'
import { countOf } from '../../../shared/text.js'
import { useHasLasted } from '../../hooks/useHasLasted.js'
import { useOnline } from '../../hooks/useOnline.js'
import { useSync } from '../../hooks/useSync.js'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Icon, Row, Touch, Txt, goTo } from '../Common/index.js'

const SLOW_AFTER_MS = 8000

const useStyles = themedStyles(({ colors, space }) => ({
  line: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
  muted: { backgroundColor: colors.mutedSurface },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface }
}))

export const describeWaiting = count => `${countOf(count, 'change')} waiting`
export const describeParked = count => `${countOf(count, 'change')} could not be synced`

function Line ({ tone, icon, children }) {
  const styles = useStyles()
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.line, styles[tone]]}>
      <Icon icon={icon} size={16} tone={tone} />
      <Txt variant='caption' tone={tone}>{children}</Txt>
    </Row>
  )
}

/** Says so when changes are held up. While sync keeps pace it draws nothing, so a change never moves the page. */
export function SyncLine () {
  const styles = useStyles()
  const { waiting, parked, storageRefused, failing } = useSync()
  const { name: screenName } = useRoute()
  const online = useOnline()
  const slow = useHasLasted(waiting > 0, SLOW_AFTER_MS)

  if (storageRefused) {
    const advice = waiting > 0 ? 'Keep Ahon open and connect, or free some space.' : 'Your changes are safe on the server. Free some space.'
    return <Line tone='danger' icon={icons.alert}>This phone could not store your latest changes. {advice}</Line>
  }
  return (
    <>
      {parked > 0 && screenName !== 'ParkedRecords' && (
        <Touch onPress={() => goTo('ParkedRecords')} style={styles.warning}>
          <Line tone='warning' icon={icons.alert}>{describeParked(parked)}. Tap to review.</Line>
        </Touch>
      )}
      {waiting > 0 && (failing || !online || slow) && <Line tone='muted' icon={mdiCloudUploadOutline}>{describeWaiting(waiting)}</Line>}
    </>
  )
}
