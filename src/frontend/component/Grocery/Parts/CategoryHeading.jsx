import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { space } from '../../../theme/sizes.js'
import { Icon, Row, Txt } from '../../Common/index.js'
import { CATEGORY_ICONS, CATEGORY_NAMES } from '../categoryLooks.js'

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingHorizontal: space.md },
  total: { marginLeft: 'auto' }
})

export const CategoryHeading = memo(function CategoryHeading ({ category, total }) {
  const label = say(CATEGORY_NAMES[category])
  return (
    <Row wrap accessible role='heading' aria-level={2} aria-label={`${label}, ${formatMoney(total)}`} style={styles.heading}>
      <Icon icon={CATEGORY_ICONS[category]} size={18} />
      <Txt variant='label' tone='primary'>{label}</Txt>
      <Txt variant='label' tone='primary' style={styles.total}>{formatMoney(total)}</Txt>
    </Row>
  )
})
