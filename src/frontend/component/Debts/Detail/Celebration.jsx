import { t } from '@lingui/core/macro'
import { mdiPartyPopper, mdiStarFourPoints } from '@mdi/js'
import { useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native'
import { formatDay } from '../../../../shared/calendar.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { useTheme } from '../../../theme/useTheme.js'
import { Card, Icon, Txt } from '../../Common/index.js'

const SPARKS = Array.from({ length: 10 }, (_, index) => {
  const angle = index * Math.PI / 5
  const reach = index % 2 === 0 ? 1 : 0.7
  return { x: Math.cos(angle) * 110 * reach, y: Math.sin(angle) * 44 * reach }
})

const useStyles = themedStyles(({ colors }) => ({
  card: { alignItems: 'center', backgroundColor: colors.goodSurface },
  stage: { height: 96, alignItems: 'center', justifyContent: 'center' },
  spark: { position: 'absolute' }
}))

/** Runs from 0 to 1 once, or jumps there for someone who has asked the phone for less motion. */
function useBurst () {
  const [burst] = useState(() => new Animated.Value(0))
  useEffect(() => {
    const animation = Animated.timing(burst, {
      toValue: 1,
      duration: 900,
      easing: Easing.out(Easing.back(2)),
      useNativeDriver: Platform.OS !== 'web'
    })
    AccessibilityInfo.isReduceMotionEnabled().then(reduced => (reduced ? burst.setValue(1) : animation.start()))
    return () => animation.stop()
  }, [burst])
  return burst
}

export function Celebration ({ debt }) {
  const styles = useStyles()
  const { series } = useTheme().colors
  const burst = useBurst()
  const date = formatDay(debt.paidOffOn)
  const flyTo = distance => Animated.multiply(burst, distance)
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.stage}>
        {SPARKS.map(({ x, y }, index) => (
          <Animated.View
            key={index}
            style={[styles.spark, { transform: [{ translateX: flyTo(x) }, { translateY: flyTo(y) }, { scale: burst }] }]}
          >
            <Icon icon={mdiStarFourPoints} size={14} color={series[1 + index % 5]} />
          </Animated.View>
        ))}
        <Icon icon={mdiPartyPopper} size={52} tone='good' />
      </View>
      <Txt variant='title' tone='good' role='heading' aria-level={2} centered>{t`Bayad na!`}</Txt>
      <Txt centered>{t`You cleared this debt on ${date}. Its history stays here as your record.`}</Txt>
    </Card>
  )
}
