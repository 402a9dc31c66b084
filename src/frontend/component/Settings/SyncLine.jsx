import { plural, t } from '@lingui/core/macro'
import { mdiCloudDownloadOutline, mdiCloudUploadOutline, mdiUpdate } from '@mdi/js'
import { useRoute } from '@react-navigation/native'
import { useHasLasted } from '../../hooks/useHasLasted.js'
import { useOnline } from '../../hooks/useOnline.js'
import { SLOW_AFTER_MS, useHasPulledOnce, useSync } from '../../hooks/useSync.js'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Icon, Row, Touch, Txt, goTo } from '../Common/index.js'

const useStyles = themedStyles(({ colors, space }) => ({
  line: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
  words: { flexShrink: 1 },
  muted: { backgroundColor: colors.mutedSurface },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface }
}))

export const describeWaiting = count => plural(count, { 1: '# change waiting', other: '# changes waiting' })
export const describeParked = count => plural(count, {
  1: '# change could not be synced',
  other: '# changes could not be synced'
})

function Line ({ tone, icon, children }) {
  const styles = useStyles()
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.line, styles[tone]]}>
      <Icon icon={icon} size={16} tone={tone} />
      <Txt variant='caption' tone={tone} style={styles.words}>{children}</Txt>
    </Row>
  )
}

/** Any figure may rest on a record that is not counted, so this is said above all of them. */
function IncompleteLine ({ setAside }) {
  const hasPulledOnce = useHasPulledOnce()
  if (setAside > 0) {
    return (
      <Line tone='warning' icon={mdiUpdate}>
        {t`Update Ahon. Some records need a newer version, so amounts may be incomplete.`}
      </Line>
    )
  }
  return !hasPulledOnce && (
    <Line tone='warning' icon={mdiCloudDownloadOutline}>
      {t`Some of your records are missing from this phone, so amounts may be incomplete.`}
    </Line>
  )
}

function ParkedLine ({ count }) {
  const styles = useStyles()
  return (
    <Touch onPress={() => goTo('ParkedRecords')} style={styles.warning}>
      <Line tone='warning' icon={icons.alert}>
        {plural(count, { 1: '# change could not be synced. Tap to review.', other: '# changes could not be synced. Tap to review.' })}
      </Line>
    </Touch>
  )
}

function WaitingLine ({ count, problem }) {
  const isServersFault = problem?.status >= 500
  const words = isServersFault
    ? plural(count, { 1: '# change waiting. Our server has a problem.', other: '# changes waiting. Our server has a problem.' })
    : describeWaiting(count)
  return <Line tone='muted' icon={mdiCloudUploadOutline}>{words}</Line>
}

function StorageFullLine ({ waiting }) {
  const words = waiting > 0
    ? t`This phone could not store your latest changes. Keep Ahon open and connect, or free some space.`
    : t`This phone could not store your latest changes. They are safe on the server. Free some space.`
  return <Line tone='danger' icon={icons.alert}>{words}</Line>
}

/** Says so when records are missing or held up. While sync keeps pace it draws nothing, so a change never moves the page. */
export function SyncLine () {
  const { waiting, parked, setAside, storageRefused, failing, problem } = useSync()
  const { name: screenName } = useRoute()
  const online = useOnline()
  const slow = useHasLasted(waiting > 0, SLOW_AFTER_MS)
  const isHeldUp = waiting > 0 && (failing || !online || slow)

  return (
    <>
      <IncompleteLine setAside={setAside} />
      {parked > 0 && screenName !== 'ParkedRecords' && <ParkedLine count={parked} />}
      {storageRefused ? <StorageFullLine waiting={waiting} /> : isHeldUp && <WaitingLine count={waiting} problem={problem} />}
    </>
  )
}
